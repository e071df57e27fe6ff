import { startVoice } from '../../src/services/soundVoice';
import { createFakeAudioContext } from './fakeAudioContext';

let voice;
let volumeGain;
let fadeOutGain;

beforeEach(() => {
  const context = { ...createFakeAudioContext(), currentTime: 10 };
  const { createGain } = context;
  context.createGain = () => ({
    ...createGain(),
    gain: {
      value: 1,
      setTargetAtTime: jest.fn(),
      cancelScheduledValues: jest.fn(),
      setValueAtTime: jest.fn(),
      linearRampToValueAtTime: jest.fn(),
    },
  });
  voice = startVoice(context, 'ocean', 0.5);
  volumeGain = voice.source.output.gain;
  fadeOutGain = voice.source.output.output.gain;
});

test('the source loops', () => {
  expect(voice.source.loop).toBe(true);
});

test('a voice fades in from silence to the square of its volume', () => {
  expect(volumeGain.value).toBe(0);
  expect(volumeGain.setTargetAtTime).toHaveBeenCalledWith(0.25, 10, 0.4);
});

test('the fade-out ends at the stop time', () => {
  voice.scheduleStop(60, 3);
  expect(fadeOutGain.setValueAtTime).toHaveBeenCalledWith(1, 67);
  expect(fadeOutGain.linearRampToValueAtTime).toHaveBeenCalledWith(0, 70);
  expect(voice.source.stopTime).toBe(70);
});

test('a stop during a fade-out continues from the current gain', () => {
  fadeOutGain.value = 0.3;
  voice.scheduleStop(1, 3);
  expect(fadeOutGain.cancelScheduledValues).toHaveBeenCalledWith(10);
  expect(fadeOutGain.setValueAtTime).toHaveBeenCalledWith(0.3, 10);
});
