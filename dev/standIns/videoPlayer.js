const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

const PlayerView = ({ uri, onError }) => (
  <video src={uri} controls autoPlay onError={onError} style={VIDEO_STYLE} />
);

export default { PlayerView };
