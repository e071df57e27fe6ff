import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export const IconButton = ({ label, icon, color, isBusy, ...props }) => (
  <Touchable
    label={label}
    isBusy={isBusy}
    pressedScale={0.92}
    className="h-11 w-11 items-center justify-center rounded-full border border-border bg-card/70"
    {...props}
  >
    {isBusy ? <Spinner /> : <Icon name={icon} color={color} />}
  </Touchable>
);
