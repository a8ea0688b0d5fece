const AppearanceSection = () => null;

export default AppearanceSection;
