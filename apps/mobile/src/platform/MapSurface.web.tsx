export { PointsPlot as MapSurface } from '@/components/map/PointsPlot';
