import { useWindowDimensions } from 'react-native';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSection } from './NotificationSection';
import { ServiceSection } from './ServiceSection';
import { WidgetSection } from './WidgetSection';

// Equal to the breakpoint in preview.css.
const MIN_WINDOW_WIDTH = 1040;

const SECTIONS = [
  ClockSection,
  DeviceSection,
  NotificationSection,
  WidgetSection,
  ServiceSection,
];

export const ControlPanel = ({ services }) => {
  const { width } = useWindowDimensions();
  return (
    width >= MIN_WINDOW_WIDTH &&
    SECTIONS.map((PanelSection, index) => (
      <PanelSection key={index} services={services} />
    ))
  );
};
