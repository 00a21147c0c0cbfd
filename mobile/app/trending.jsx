export { TrendingScreen as default } from '../src/screens/home/TrendingScreen';
