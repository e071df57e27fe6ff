import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns TextField props for a name. `errorCode` shows only after `revealNameError`. */
export function useNameField(errorCode, maxLength) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const revealNameError = () => {
    if (errorCode !== null) {
      setIsErrorShown(true);
      inputRef.current.focus();
    }
  };

  const error =
    isErrorShown &&
    errorCode &&
    t(`common.nameError.${errorCode}`, { max: maxLength });
  return {
    nameFieldProps: { ref: inputRef, label: t('common.name'), error },
    revealNameError,
  };
}
