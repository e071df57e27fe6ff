import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../context/appHooks';
import { getSoundStatus } from '../../../rules/soundscapes';
import { RoundControl } from './RoundControl';
import { SoundSheet } from './SoundSheet';

export const SoundButton = ({ timer, size }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const status = useRuntime(state =>
    getSoundStatus(timer, state.soundInterruption),
  );
  const { soundId } = timer;
  const name = t(`sound.names.${soundId ?? 'off'}`);
  const isInterrupted = status === 'interrupted';
  return (
    <>
      <RoundControl
        label={t(isInterrupted ? 'sound.buttonInterrupted' : 'sound.button', {
          name,
        })}
        caption={soundId === null ? t('sound.caption') : name}
        icon={isInterrupted ? 'volumeOff' : (soundId ?? 'headphones')}
        size={size}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SoundSheet
          soundId={soundId}
          status={status}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
