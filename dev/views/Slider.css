.slider {
  @apply min-w-0 cursor-pointer appearance-none bg-transparent;
}
.slider::-webkit-slider-runnable-track {
  @apply h-1 rounded-full;
  background: var(--track-background);
}
.slider::-webkit-slider-thumb {
  @apply -mt-2.5 h-6 w-6 appearance-none rounded-full;
  background: var(--thumb-color);
}
.slider::-moz-range-track {
  background: var(--track-background);
}
