import '@/navigation/covered-screens.css';
