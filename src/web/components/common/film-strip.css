.dark.film-strip {
  --perforations: linear-gradient(90deg, transparent 25%, var(--color-film-foreground) 0 75%, transparent 0);

  display: grid;
  grid-template-columns: 1fr repeat(3, 2fr) 1fr;
  gap: var(--space-xs);
  padding: var(--space-lg) 0;
  background:
    var(--perforations) left top 5px / 14px 6px round no-repeat,
    var(--perforations) left bottom 5px / 14px 6px round no-repeat,
    var(--color-film);
}

.film-strip-frame {
  display: grid;
  place-items: center;
  height: min(108px, 18vh);
  background: var(--color-film-frame);
}

.film-strip-frame .icon {
  filter: drop-shadow(var(--glow));
}
