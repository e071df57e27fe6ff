const createNode = fields => ({
  output: null,
  connect(node) {
    this.output = node;
  },
  disconnect() {
    this.output = null;
  },
  ...fields,
});

const createGain = () =>
  createNode({
    gain: {
      value: 1,
      setTargetAtTime(target) {
        this.value = target;
      },
      cancelScheduledValues() {},
      setValueAtTime() {},
      linearRampToValueAtTime() {},
    },
  });

/** A Web Audio context with no rendering, whose clock moves only in `advanceTime`. */
export function createFakeAudioContext() {
  const sources = new Set();
  return {
    state: 'suspended',
    currentTime: 0,
    destination: createNode(),
    createGain,
    createBufferSource: () =>
      createNode({
        stopTime: Infinity,
        start() {
          sources.add(this);
        },
        stop(stopTime) {
          this.stopTime = stopTime;
        },
      }),
    async resume() {
      this.state = 'running';
    },
    async suspend() {
      this.state = 'suspended';
    },

    advanceTime(durationMs) {
      if (this.state !== 'running') {
        return;
      }
      this.currentTime += durationMs / 1000;
      for (const source of sources) {
        if (source.stopTime <= this.currentTime) {
          sources.delete(source);
          source.onended?.();
        }
      }
    },
    listAudibleBuffers: () =>
      [...sources]
        .filter(source => source.output?.gain.value > 0)
        .map(source => source.buffer),
  };
}
