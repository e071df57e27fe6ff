const FADE_IN_TIME_CONSTANT_SEC = 0.4;
const VOLUME_TIME_CONSTANT_SEC = 0.02;

/** A square law makes equal slider steps sound about equally large. */
const toGain = volume => volume ** 2;

/** Starts one looping source of `buffer` that fades in to `volume`. */
export function startVoice(context, buffer, volume) {
  const source = context.createBufferSource();
  const volumeNode = context.createGain();
  const fadeOutNode = context.createGain();
  source.buffer = buffer;
  source.loop = true;
  source.connect(volumeNode);
  volumeNode.connect(fadeOutNode);
  fadeOutNode.connect(context.destination);

  const rampVolume = (targetVolume, timeConstantSec) =>
    volumeNode.gain.setTargetAtTime(
      toGain(targetVolume),
      context.currentTime,
      timeConstantSec,
    );

  volumeNode.gain.value = 0;
  rampVolume(volume, FADE_IN_TIME_CONSTANT_SEC);
  source.start();

  return {
    source,
    setVolume: nextVolume => rampVolume(nextVolume, VOLUME_TIME_CONSTANT_SEC),
    /** Fades out and stops on the audio clock. It replaces any earlier schedule. */
    scheduleStop(delaySec, fadeSec) {
      const { currentTime } = context;
      const { gain } = fadeOutNode;
      const currentGain = gain.value;
      const stopTime = currentTime + delaySec;
      gain.cancelScheduledValues(currentTime);
      gain.setValueAtTime(
        currentGain,
        Math.max(currentTime, stopTime - fadeSec),
      );
      gain.linearRampToValueAtTime(0, stopTime);
      source.stop(stopTime);
    },
    disconnect: () =>
      [source, volumeNode, fadeOutNode].forEach(node => node.disconnect()),
  };
}
