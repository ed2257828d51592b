// An entry point imports this first: in a browser, other modules run only when first used.
import '@/lib/zod-setup';
import '@/locales/i18n';
import '@/theme/global.css';
