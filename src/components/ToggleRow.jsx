import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

export const ToggleRow = ({ isOn, onChange, ...props }) => (
  <ListRow
    {...props}
    control={<Toggle label={props.title} isOn={isOn} onChange={onChange} />}
  />
);
