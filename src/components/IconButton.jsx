import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({ label, icon, color, ...props }) => (
  <Touchable
    label={label}
    pressedScale={0.92}
    className="h-11 w-11 items-center justify-center rounded-full border border-border bg-card/70"
    {...props}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);
