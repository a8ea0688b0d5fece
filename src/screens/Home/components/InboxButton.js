const InboxButton = () => null;

export default InboxButton;
