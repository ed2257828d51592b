// What signing in, Today and ticking sets can do without. A browser fetches it
// as one chunk, since Metro moves whatever two chunks share into the first load.
export { MonthPager } from '@/components/calendar/month-pager';
export { Sheet } from '@/components/ui/sheet';
export { AiBuildScreen } from '@/features/ai-build/screens/ai-build-screen';
export { AssignScreen } from '@/features/assignments/screens/assign-screen';
export { ScheduleScreen } from '@/features/assignments/screens/schedule-screen';
export { CodeSignInScreen } from '@/features/auth/screens/code-sign-in-screen';
export { ResetPasswordScreen } from '@/features/auth/screens/reset-password-screen';
export { ClientScreen } from '@/features/clients/screens/client-screen';
export { ClientSessionScreen } from '@/features/clients/screens/client-session-screen';
export { ClientsScreen } from '@/features/clients/screens/clients-screen';
export { DevicesScreen } from '@/features/devices/screens/devices-screen';
export { HistoryScreen } from '@/features/history/screens/history-screen';
export { PastWorkoutScreen } from '@/features/history/screens/past-workout-screen';
export { SessionDetailScreen } from '@/features/history/screens/session-detail-screen';
export { SessionEditorScreen } from '@/features/history/screens/session-editor-screen';
export { ImportScreen } from '@/features/import/screens/import-screen';
export { InboxScreen } from '@/features/inbox/screens/inbox-screen';
export {
  OnePicker,
  SeveralPicker
} from '@/features/library/components/exercise-pickers';
export { ExerciseScreen } from '@/features/library/screens/exercise-screen';
export { LibraryScreen } from '@/features/library/screens/library-screen';
export { LiveMonitorScreen } from '@/features/live/screens/live-monitor-screen';
export { BlockOrder } from '@/features/logging/components/block-order';
export { ProgrammeEditorScreen } from '@/features/programmes/screens/programme-editor-screen';
export { ProgrammesScreen } from '@/features/programmes/screens/programmes-screen';
export { ProgressScreen } from '@/features/progress/screens/progress-screen';
export { DeleteAccountScreen } from '@/features/settings/screens/delete-account-screen';
export { NotificationsScreen } from '@/features/settings/screens/notifications-screen';
export { PrivacyScreen } from '@/features/settings/screens/privacy-screen';
export { SettingsScreen } from '@/features/settings/screens/settings-screen';
export { ShareChoices } from '@/features/sharing/components/share-choices';
export { FriendsScreen } from '@/features/social/screens/friends-screen';
export { SocialScreen } from '@/features/social/screens/social-screen';
export { SummaryScreen } from '@/features/summary/screens/summary-screen';
export { TemplateEditorScreen } from '@/features/templates/screens/template-editor-screen';
