@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source '..';

/* The values are in colors.json; the theme provider sets them as variables. */
@theme inline {
  --color-*: initial;
  --color-page: var(--page);
  --color-surface: var(--surface);
  --color-floating: var(--floating);
  --color-fill: var(--fill);
  --color-line: var(--line);
  --color-ink: var(--ink);
  --color-quiet: var(--quiet);
  --color-ember: var(--ember);
  --color-on-ember: var(--on-ember);
  --color-ember-ink: var(--ember-ink);
  --color-ember-tint: var(--ember-tint);
  --color-done: var(--done);
  --color-done-tint: var(--done-tint);
  --color-caution: var(--caution);
  --color-caution-tint: var(--caution-tint);
  --color-alert: var(--alert);
  --color-alert-tint: var(--alert-tint);
  --color-rest: var(--rest);
  --color-rest-tint: var(--rest-tint);
  --color-scrim: var(--scrim);
}

/* In px, because a rem is 14 px on a phone. */
@theme {
  --spacing: 4px;

  --radius-*: initial;
  --radius-tight: 8px;
  --radius-input: 12px;
  --radius-card: 16px;
  --radius-sheet: 20px;

  --container-*: initial;
  --container-form: 440px;
  --container-page: 720px;

  --font-weight-*: initial;

  --text-*: initial;
  --text-display: 44px;
  --text-display--line-height: 1.15;
  --text-title: 28px;
  --text-title--line-height: 1.2;
  --text-heading: 24px;
  --text-heading--line-height: 1.25;
  --text-subheading: 19px;
  --text-subheading--line-height: 1.3;
  --text-body: 15px;
  --text-body--line-height: 1.4;
  --text-small: 13px;
  --text-small--line-height: 1.4;
  --text-caption: 12px;
  --text-caption--line-height: 1.35;
}
