import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';
import { useEdgeInsets } from './layoutHooks';

const ENTRY_OFFSET = 360;
const DISMISS_DISTANCE = 80;
const SHEET_SPRING = {
  damping: 28,
  stiffness: 320,
  mass: 0.9,
  overshootClamping: true,
};

const SheetPanel = ({ title, footer, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useEdgeInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withSpring(0, SHEET_SPRING));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offset.set(withSpring(0, SHEET_SPRING));
    },
  });

  return (
    <Animated.View
      style={[styles.panel, { marginTop: insets.top }, slideStyle]}
    >
      <View
        className="shrink rounded-t-sheet border-x border-t border-border bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="px-5 pb-2 pt-3">
            <View className="h-1 w-10 self-center rounded-full bg-muted/50" />
            <View className="mt-2 flex-row items-center gap-3">
              <AppText
                role="heading"
                size={20}
                weight="bold"
                className="flex-1"
              >
                {title}
              </AppText>
              <IconButton
                label={t('common.close')}
                icon="close"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View className="gap-3 px-5 pb-2 pt-1">{children}</View>
        </ScrollView>
        {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
      </View>
    </Animated.View>
  );
};

/** A modal bottom sheet. It is open for as long as it is mounted. */
export const Sheet = props => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={props.title}
    onRequestClose={props.onClose}
  >
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 justify-end overflow-hidden"
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-black/60 web:outline-none"
          onPress={props.onClose}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
      {/* A native modal covers the app's own toast host. */}
      <ToastHost />
    </GestureHandlerRootView>
  </Modal>
);

const styles = StyleSheet.create({
  panel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});
