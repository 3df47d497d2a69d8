export { SharedLink as default } from '../../features/navigation/shared-link';
