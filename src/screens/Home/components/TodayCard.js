const TodayCard = () => null;

export default TodayCard;
