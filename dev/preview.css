@font-face {
  font-family: RedditSans-Regular;
  src: url('../assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('../assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('../assets/fonts/RedditSans-Bold.ttf');
}

html {
  @apply h-full bg-background;
  color-scheme: dark;
}
body {
  @apply relative h-full font-sans-regular text-[14px] text-text;
}
#app {
  @apply absolute inset-0 overflow-hidden;
}
#panel {
  @apply hidden;
}

/* The body is the phone frame. Its transform confines modals, which are position: fixed. */
@media (min-width: 1040px) {
  html {
    @apply flex items-center justify-center bg-border pr-[480px];
  }
  body {
    @apply h-[min(844px,100vh-32px)] w-[390px] rounded-[32px] ring-8 ring-black;
    transform: translateZ(0);
  }
  #app,
  body > div > div {
    clip-path: inset(0 round 32px);
  }
  #panel {
    @apply absolute left-[430px] flex h-full w-[440px] flex-col gap-3 overflow-y-auto;
  }
}

#panel section {
  @apply flex flex-wrap items-center gap-2 rounded-control bg-background p-4;
}
#panel h2 {
  @apply w-full font-sans-bold text-[12px] uppercase tracking-widest text-muted;
}
#panel p,
#panel ul {
  @apply w-full;
}
#panel label {
  @apply flex w-full items-center justify-between gap-3;
}
#panel button,
#panel select,
.system-overlay button {
  @apply rounded-badge border border-border bg-inset px-3 py-1.5 font-sans-medium hover:border-muted;
}
#panel input {
  @apply h-5 w-5 accent-primary;
}

.system-overlay {
  @apply absolute inset-0 flex flex-col items-center justify-center gap-6 bg-black p-5;
}
.notification {
  @apply mt-2 flex w-full items-center gap-2 rounded-tile bg-card p-3;
}
.notification p {
  @apply flex-1;
}
.notification a {
  @apply p-2 font-sans-bold capitalize text-primaryLight;
}
.ad-placeholder {
  @apply flex h-14 items-center justify-center rounded-badge bg-inset text-muted;
}
.time-picker {
  @apply h-11 rounded-tile bg-inset px-3 font-sans-bold text-[16px];
}
.widget {
  @apply flex w-full items-center justify-between rounded-card bg-card p-4;
}
.widget strong {
  @apply block font-sans-bold text-[24px] font-normal tabular-nums text-text;
}
