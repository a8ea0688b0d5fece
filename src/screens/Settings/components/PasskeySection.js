const PasskeySection = () => null;

export default PasskeySection;
