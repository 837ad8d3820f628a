import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ApprovalEditorScreen } from '../../features/approvals/screens/ApprovalEditorScreen';
import { ApprovalRequestScreen } from '../../features/approvals/screens/ApprovalRequestScreen';
import { FieldsScreen } from '../../features/fields/screens/FieldsScreen';
import { TrashScreen } from '../../features/folders/screens/TrashScreen';
import { MembersScreen } from '../../features/members/screens/MembersScreen';
import { NotificationSettingsScreen } from '../../features/notifications/screens/NotificationSettingsScreen';
import { ProjectActivityScreen } from '../../features/projects/screens/ProjectActivityScreen';
import { ProjectSettingsScreen } from '../../features/projects/screens/ProjectSettingsScreen';
import { StorageScreen } from '../../features/projects/screens/StorageScreen';
import { ApiKeysScreen } from '../../features/scripting/screens/ApiKeysScreen';
import { WebhookScreen } from '../../features/scripting/screens/WebhookScreen';
import { WebhooksScreen } from '../../features/scripting/screens/WebhooksScreen';
import { ShareDetailsScreen } from '../../features/shares/screens/ShareDetailsScreen';
import { ShareEditorScreen } from '../../features/shares/screens/ShareEditorScreen';
import { OfflineStorageScreen } from '../../features/transfers/screens/OfflineStorageScreen';
import { UploadsScreen } from '../../features/transfers/screens/UploadsScreen';
import type { AccountStackParams } from '../../shared/navigation/routes';
import { HomeTabs } from './HomeTabs';
import { PLAYER_ROUTE_OPTIONS, PlayerRoute } from './PlayerRoute';

const Stack = createNativeStackNavigator<AccountStackParams>();

export function AccountStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeTabs} />
      <Stack.Screen
        name="Player"
        component={PlayerRoute}
        options={PLAYER_ROUTE_OPTIONS}
      />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="OfflineStorage" component={OfflineStorageScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
      <Stack.Screen name="ProjectActivity" component={ProjectActivityScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Fields" component={FieldsScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
      <Stack.Screen name="Webhooks" component={WebhooksScreen} />
      <Stack.Screen name="Webhook" component={WebhookScreen} />
      <Stack.Screen name="ShareEditor" component={ShareEditorScreen} />
      <Stack.Screen name="ShareDetails" component={ShareDetailsScreen} />
      <Stack.Screen name="ApprovalEditor" component={ApprovalEditorScreen} />
      <Stack.Screen name="ApprovalRequest" component={ApprovalRequestScreen} />
    </Stack.Navigator>
  );
}
