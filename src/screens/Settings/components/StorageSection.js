const StorageSection = () => null;

export default StorageSection;
