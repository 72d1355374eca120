.blurred-image {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: var(--color-film-frame);
}

/* The image overhangs the box, because a blur fades its edges. */
.blurred-image::before {
  position: absolute;
  inset: calc(var(--blur-radius, 6px) * -2.5);
  background: var(--image) center / cover;
  content: '';
  filter: blur(var(--blur-radius, 6px));
}
