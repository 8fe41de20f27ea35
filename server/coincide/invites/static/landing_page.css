@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  font-display: swap;
  src: url('DMSans_400Regular.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('DMSans_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f2f4f7;
  --surface: #ffffff;
  --text: #101828;
  --secondary-text: #475467;
  --button: #263f69;
  --button-text: #ffffff;
  --link: #0369a1;
  --link-container: #e0f2fe;
  --overlap: #fdb022;
  --land: #fafbfc;
  --water: #d3e6f5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c111d;
    --surface: #182230;
    --text: #f9fafb;
    --secondary-text: #aeb7c5;
    --button: #7cd4fd;
    --button-text: #062c41;
    --link: #7cd4fd;
    --link-container: #0b3a57;
    --land: #202b3d;
    --water: #0c1626;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  position: relative;
  display: grid;
  gap: 16px;
  max-width: 430px;
  margin: -40px auto 0;
  padding: 0 20px 40px;
}

h1 {
  font-size: 2.25rem;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

p {
  color: var(--secondary-text);
  text-wrap: pretty;
}

.map {
  position: relative;
  height: 280px;
  overflow: hidden;
  background: var(--water);
  mask-image: linear-gradient(#000 78%, transparent);
}

.map::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--land);
  mask:
    url('europe.svg') center -70px no-repeat,
    linear-gradient(90deg, transparent, #000 25% 75%, transparent) center / 1000px no-repeat;
  mask-composite: intersect;
}

.pins {
  position: absolute;
  left: calc(50% - 500px);
  top: -70px;
  font-size: 13px;
  font-weight: 700;
}

.pins rect {
  fill: var(--surface);
  filter: drop-shadow(0 4px 8px rgb(0 0 0 / 16%));
}

.pins .overlap {
  stroke: var(--overlap);
  stroke-width: 3;
}

.pins .city {
  fill: var(--text);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}

.code-card {
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
  text-align: center;
}

.code-card h2 {
  color: var(--secondary-text);
  font-size: 0.6875rem;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.code {
  color: var(--text);
  font-size: min(1.5rem, 6.5vw);
  font-weight: 700;
  letter-spacing: 0.12em;
  -webkit-user-select: all;
  user-select: all;
}

.note {
  font-size: 0.875rem;
  text-align: center;
}

.button {
  padding: 15px 20px;
  border-radius: 27px;
  background: var(--button);
  color: var(--button-text);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:active {
  transform: scale(0.96);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stores .button {
  flex: 1 1 8rem;
  background: var(--link-container);
  color: var(--link);
}
