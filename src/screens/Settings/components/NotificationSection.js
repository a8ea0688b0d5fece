const NotificationSection = () => null;

export default NotificationSection;
