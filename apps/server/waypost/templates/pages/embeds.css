.player {
  aspect-ratio: 16 / 9;
  background:
    radial-gradient(80% 100% at 100% 110%, var(--poster-highlight), transparent),
    linear-gradient(165deg, var(--poster-shade) 18%, var(--poster-midtone));
  color: #fff;
  outline: 1px solid #ffffff1a;
  outline-offset: -1px;
}

.player :is(iframe, video) {
  position: absolute;
  inset: 0;
  height: 100%;
}

.player figcaption {
  position: absolute;
  inset: 16px 20px auto;
  line-height: 1.35;
  text-align: start;
}

.player figcaption > * {
  display: block;
  overflow: hidden;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.player figcaption svg {
  width: 14px;
  height: 14px;
  margin-right: 6px;
  vertical-align: -2px;
}

.player figcaption span {
  margin-top: 2px;
  font-size: 0.8125rem;
  font-weight: 400;
  opacity: 0.85;
}

.play {
  position: absolute;
  inset: 0;
  width: 56px;
  height: 56px;
  margin: auto;
  padding: 12px 11px 12px 13px;
  border-radius: 50%;
  background: #fff;
  box-shadow: 0 6px 20px #0004;
  color: #141416;
}

/* The height of Spotify's compact player. */
.player-audio {
  height: 152px;
  aspect-ratio: auto;
}

.player-audio .play {
  margin: auto 18px 18px auto;
}

.waveform {
  position: absolute;
  bottom: 26px;
  left: 20px;
  width: calc(100% - 112px);
  height: 40px;
  opacity: 0.7;
}
