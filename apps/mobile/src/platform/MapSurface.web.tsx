export { PointsPlot as MapSurface } from '@/components/PointsPlot';
