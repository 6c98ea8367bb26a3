img {
  display: block;
  background: var(--surface);
  object-fit: cover;
}

.cover {
  width: calc(100% + 2rem);
  height: auto;
  max-height: 70vh;
  margin: 0 -1rem;
}

.cover.banner {
  aspect-ratio: 2;
}

h1 {
  margin-bottom: 0.5rem;
}

.byline {
  margin: 0;
  color: var(--text-primary);
  font-weight: 600;
}

.details {
  margin: 0.25rem 0;
  color: var(--text-tertiary);
  font: 0.8125rem / 1.5 var(--mono-font);
}

.details.route {
  color: var(--route-text);
}

.button.route {
  background: #d4f25a;
}

.description {
  white-space: pre-line;
}

.grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  margin: 1.5rem -1rem 0;
}

.grid img {
  width: 100%;
  aspect-ratio: 1;
}

.drawing {
  margin-top: 0.5rem;
  border: 1.5px solid var(--border);
  background: var(--surface);
}

.drawing polyline {
  fill: none;
  stroke: var(--route-text);
  stroke-width: 6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.drawing circle {
  fill: #d4f25a;
  stroke: var(--on-accent);
  stroke-width: 3;
}

.drawing text {
  fill: var(--on-accent);
  font: 900 20px var(--display-font);
  text-anchor: middle;
  dominant-baseline: central;
}

.stops {
  padding: 0;
  list-style: none;
}

.stops a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 0;
  text-decoration: none;
}

.stops img {
  flex: none;
}
