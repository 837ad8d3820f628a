/** @jest-environment ./test/app/entry/support/hermesEnvironment.cjs */
// The whole app against the real server. Loading both is slow, so all the cases share this file.
import './browser/actions';
import './browser/bulkEdits';
import './browser/navigation';
import './browser/organize';
import './browser/partialLoad';
import './browser/search';
import './browser/view';
import './player/assetStates';
import './player/comments';
import './player/decisions';
import './player/fields';
import './player/nativeMedia';
import './player/playback';
import './player/statusBar';
import './player/unsentEdits';
import './player/versions';
import './shares/details';
import './shares/editor';
import './shares/recipient';
import './shares/specialLinks';
import './teams/account';
import './teams/approvals';
import './teams/fieldSettings';
import './teams/members';
import './teams/notifications';
import './transfers/downloads';
import './transfers/uploads';
import { setUpFlows } from './support/setUpFlows';

setUpFlows();
