const GpsSection = () => null;

export default GpsSection;
