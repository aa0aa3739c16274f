@import "tailwindcss";
@import "uniwind";

@theme {
  /* Each weight is its own font family, because Android does not select a file by weight. */
  --font-weight-*: initial;
  --font-normal: "Inter-Regular";
  --font-medium: "Inter-Medium";
  --font-semibold: "Inter-SemiBold";
  --font-bold: "Inter-Bold";
  --font-mono: "JetBrainsMono-Regular";

  --text-xs: 12px;
  --text-xs--line-height: calc(16 / 12);
  --text-sm: 13px;
  --text-sm--line-height: calc(18 / 13);
  --text-base: 15px;
  --text-base--line-height: calc(21 / 15);
  --text-lg: 17px;
  --text-lg--line-height: calc(22 / 17);
  --text-xl: 20px;
  --text-xl--line-height: calc(26 / 20);
  --text-2xl: 26px;
  --text-2xl--line-height: calc(32 / 26);
  --text-4xl: 36px;
  --text-4xl--line-height: calc(42 / 36);

  /* Inputs, buttons and cards. */
  --radius-lg: 12px;
  --radius-xl: 14px;
  --radius-2xl: 16px;

  --color-brand: #3451f5;
  --color-scrim: rgba(0, 0, 0, 0.5);
  --color-switch: #22a052;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-surface: #f5f5f6;
      --color-surface-raised: #ebebed;
      --color-border: #e6e6e9;
      --color-switch-off: #c2c2c8;
      --color-foreground: #141416;
      --color-muted-foreground: #67676f;
      --color-primary: #141416;
      --color-primary-foreground: #ffffff;
      --color-accent: #3451f5;
      --color-success: #14793a;
      --color-warning: #9a5b00;
      --color-destructive: #c62828;
      --color-tint-1: #b4400f;
      --color-tint-2: #0f766e;
      --color-tint-3: #6d28d9;
      --color-tint-4: #1d4ed8;
      --color-tint-5: #be185d;
      --color-tint-6: #0e7490;
    }

    @variant dark {
      --color-background: #121212;
      --color-surface: #1c1c1e;
      --color-surface-raised: #2a2a2d;
      --color-border: #2c2c30;
      --color-switch-off: #4a4a50;
      --color-foreground: #fafafa;
      --color-muted-foreground: #9c9ca4;
      --color-primary: #f5f5f5;
      --color-primary-foreground: #141416;
      --color-accent: #8fa2ff;
      --color-success: #4ade80;
      --color-warning: #fbbf24;
      --color-destructive: #f87171;
      --color-tint-1: #fb9a63;
      --color-tint-2: #5eead4;
      --color-tint-3: #c4a5fd;
      --color-tint-4: #93b8fd;
      --color-tint-5: #f9a8d4;
      --color-tint-6: #67d8f0;
    }
  }
}
