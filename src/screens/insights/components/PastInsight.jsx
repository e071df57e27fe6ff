import { memo, useState } from 'react';
import { AppText, MutedText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { useFormat } from '../../../context/FormatProvider';
import { toDayNumber } from '../../../rules/days';

export const PastInsight = memo(({ insight }) => {
  const { formatDay } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      pressedScale={0.99}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Card>
        <MutedText className="-mb-2">
          {formatDay(toDayNumber(insight.localDate), 'withYear')}
        </MutedText>
        <AppText
          color={COLORS.secondary}
          numberOfLines={isExpanded ? undefined : 2}
        >
          {insight.text}
        </AppText>
      </Card>
    </Touchable>
  );
});
