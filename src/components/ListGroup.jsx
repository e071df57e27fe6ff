import { Children } from 'react';
import { View } from 'react-native';
import { GroupLabel } from './AppText';

/** A rounded group of ListRows with separators, under an optional label. */
export const ListGroup = ({ label, children }) => (
  <View className="gap-2">
    {label && <GroupLabel>{label}</GroupLabel>}
    <View className="overflow-hidden rounded-group border border-border/50 bg-card">
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          className={index > 0 ? 'border-t border-border/70' : ''}
        >
          {child}
        </View>
      ))}
    </View>
  </View>
);
