@font-face {
  font-family: Outfit;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Outfit-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #ffcc00;
  --on-primary: #000000;
  --delivery-runs: #72bbff;
  --delivery-four: #4cc064;
  --delivery-six: #ffcc00;
  --delivery-extra: #ff9a2e;
  --delivery-wicket: #d92d20;
  --background: #f5f6f8;
  --surface: #ffffff;
  --surface-muted: #eaecef;
  --border: #dfe2e6;
  --border-strong: #868c95;
  --primary-subtle: #fff5cc;
  --inverse: #111111;
  --on-inverse: #ffffff;
  --text-default: #111111;
  --text-subtle: #565c65;
  --accent-text: #111111;
  --success: #0a6e37;
  --success-subtle: #dff5e7;
  --warning: #944600;
  --warning-subtle: #ffedd6;
  --danger: #bb2015;
  --danger-subtle: #fde7e5;
  --info: #0b5cb0;
  --info-subtle: #e1effd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #151515;
    --surface-muted: #242424;
    --border: #2c2c2c;
    --border-strong: #70757c;
    --primary-subtle: #2a2305;
    --inverse: #ffffff;
    --on-inverse: #000000;
    --text-default: #ffffff;
    --text-subtle: #a6adb6;
    --accent-text: #ffcc00;
    --success: #3ddc84;
    --success-subtle: #0f2b1b;
    --warning: #ffa53d;
    --warning-subtle: #33200a;
    --danger: #ff7469;
    --danger-subtle: #381513;
    --info: #72bbff;
    --info-subtle: #10263b;
  }
}
