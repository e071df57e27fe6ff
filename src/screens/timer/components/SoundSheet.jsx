import { useTranslation } from 'react-i18next';
import { MutedText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useLiveRegion } from '../../../components/useLiveRegion';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import {
  clearSoundInterruption,
  selectSound,
} from '../../../store/soundActions';
import { SoundTiles } from './SoundTiles';
import { SoundVolume } from './SoundVolume';

const STATUS_COLORS = {
  playing: COLORS.primaryLight,
  interrupted: COLORS.amber,
};

/** `status` is a result of `getSoundStatus`. */
export const SoundSheet = ({ soundId, status, onClose }) => {
  const { t } = useTranslation();
  const app = useApp();
  const statusText = t(`sound.status.${status}`);
  const liveRegionProps = useLiveRegion(statusText);
  return (
    <Sheet title={t('sound.sheetTitle')} onClose={onClose}>
      <MutedText
        color={STATUS_COLORS[status] ?? COLORS.muted}
        {...liveRegionProps}
      >
        {statusText}
      </MutedText>
      {status === 'interrupted' && (
        <Button
          label={t('sound.playAgain')}
          icon="play"
          variant="secondary"
          onPress={() => clearSoundInterruption(app)}
        />
      )}
      <SoundTiles
        value={soundId}
        onChange={nextSoundId => selectSound(app, nextSoundId)}
      />
      <SoundVolume />
    </Sheet>
  );
};
