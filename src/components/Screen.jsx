import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import {
  MAX_CONTENT_WIDTH,
  MIN_EDGE_INSET,
  SCREEN_GUTTER,
  TAB_BAR_HEIGHT,
} from '../constants/layout';
import { GRADIENTS } from '../constants/theme';
import { Blackout } from './Blackout';
import { Gradient } from './Gradient';
import { ScreenHeader } from './ScreenHeader';
import { useEdgeInsets } from './layoutHooks';

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
  paddingTop: 6,
};

/**
 * The frame of every screen.
 *
 * - `kind`: 'tab' (Settings button, room for the tab bar), 'pushed' (Back) or 'modal' (Close).
 * - `list`: FlatList props, for content of unbounded length. Replaces `children`.
 * - `footer`: stays below the content and above the keyboard.
 * - `overlay`: floats over the content.
 */
export const Screen = ({
  kind = 'pushed',
  gap = 12,
  list,
  footer,
  overlay,
  children,
  ...header
}) => {
  const insets = useEdgeInsets();
  const bottomInset = insets.bottom + (kind === 'tab' ? TAB_BAR_HEIGHT : 0);
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: {
      ...COLUMN_STYLE,
      flexGrow: 1,
      gap,
      paddingBottom: MIN_EDGE_INSET + (footer ? 0 : bottomInset),
    },
  };
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Gradient colors={GRADIENTS.background} />
      <Blackout />
      <ScreenHeader kind={kind} {...header} />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={kind !== 'tab'}
        className="flex-1"
      >
        {list ? (
          <FlatList {...scrollProps} {...list} />
        ) : (
          <ScrollView tabIndex={0} {...scrollProps}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            style={{
              ...COLUMN_STYLE,
              gap: COLUMN_STYLE.paddingTop,
              paddingBottom: bottomInset,
            }}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
};
