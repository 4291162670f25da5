export { EditProfileForm as default } from '@/components/account/EditProfileForm';
