import ChartWidget from './ChartWidget';
import NumberWidget from './NumberWidget';

/** Takes `widget`, `values`, and optionally `onOpenActions` and `style`. */
const WidgetCard = props =>
  props.widget.chart === 'number' ? (
    <NumberWidget {...props} />
  ) : (
    <ChartWidget {...props} />
  );

export default WidgetCard;
