export { FollowUpScreen as default } from '../../features/follow-up/follow-up-screen';
