/* The colour variables come from the app's palette; see routes/staticPages.js. */

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
}
header {
  padding: 1.5rem 1rem 0.5rem;
  border-radius: 0 0 20px 20px;
  background: var(--brand);
  color: var(--textInverse);
}
h1,
nav,
main {
  max-width: 45rem;
  margin: 0 auto;
}
h1 {
  font-size: 1.6rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.25rem;
}
nav a {
  color: inherit;
  font-size: 0.875rem;
  line-height: 44px;
}
main {
  padding: 0 1rem 1rem;
}
main a {
  color: var(--brandOnTint);
}
section {
  margin: 1rem 0;
  padding: 0 1.25rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
ol,
ul {
  padding-left: 1.25rem;
}
li {
  margin: 0.5rem 0;
}
