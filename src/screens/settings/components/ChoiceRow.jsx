import { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { OptionList } from '../../../components/OptionList';
import { Sheet } from '../../../components/Sheet';

/** A row that shows `value` and opens a sheet to choose among `values`. */
export const ChoiceRow = ({
  icon,
  title,
  value,
  values,
  getLabel,
  onChange,
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const handleChange = nextValue => {
    onChange(nextValue);
    setIsOpen(false);
  };
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OptionList
            label={title}
            options={values.map(option => ({
              value: option,
              label: getLabel(option),
            }))}
            value={value}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
};
