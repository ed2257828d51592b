@import 'tailwindcss/theme.css' layer(theme);
