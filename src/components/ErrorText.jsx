import { COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { useLiveRegion } from './useLiveRegion';

/** Shows and announces `message`. Renders nothing without one. */
export const ErrorText = ({ message }) => {
  const liveRegionProps = useLiveRegion(message);
  return message ? (
    <AppText role="alert" size="sm" color={COLORS.danger} {...liveRegionProps}>
      {message}
    </AppText>
  ) : null;
};
