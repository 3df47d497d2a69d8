export { MyRequestsScreen as default } from '../../../features/requests/my-requests-screen';
