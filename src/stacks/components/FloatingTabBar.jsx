import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Blackout } from '../../components/Blackout';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useEdgeInsets } from '../../components/layoutHooks';
import { TAB_BAR_HEIGHT } from '../../constants/layout';
import { addOpacity, COLORS } from '../../constants/theme';

const TAB_ICONS = {
  Timer: 'timer',
  Habits: 'seedling',
  Stats: 'chart',
  Insights: 'lightbulb',
};

const BAR_STYLE = {
  height: TAB_BAR_HEIGHT,
  boxShadow: `0 4px 24px 6px ${addOpacity(COLORS.black, 0.4)}`,
};

export const FloatingTabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const insets = useEdgeInsets();
  return (
    <View
      className="absolute w-full max-w-content self-center px-4"
      style={{ bottom: insets.bottom }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-border bg-card px-2"
        style={BAR_STYLE}
      >
        <Blackout borderRadius={TAB_BAR_HEIGHT / 2} />
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? COLORS.primaryLight : COLORS.muted;
          const label = t(`common.tab.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              pressedScale={0.92}
              onPress={() => navigation.navigate(route.name)}
              className="flex-1 items-center justify-center gap-1"
            >
              <Icon name={TAB_ICONS[route.name]} size={20} color={color} />
              <AppText size={12} weight="bold" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};
