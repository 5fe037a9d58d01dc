html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#f2f2f6, #000);
  font-family: Inter, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}
