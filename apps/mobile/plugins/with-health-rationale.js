// Health Connect's "privacy policy" link starts MainActivity with an action and
// no address, which React Native ignores. This turns it into a link to Privacy.
// Every Android build has this Kotlin, so it keeps to forms that the build compiles
// anyway: the calls of React Native's IntentModule.kt and the override of
// expo-dev-launcher's AuthActivity.kt.
const { withMainActivity } = require('expo/config-plugins');

const CALL = 'linkRationaleToPrivacy(intent)';
const ON_CREATE = /^ *override fun onCreate\(.*\{\n/m;

function members(scheme) {
  return `  private fun linkRationaleToPrivacy(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.setAction(android.content.Intent.ACTION_VIEW)
      intent.setData(android.net.Uri.parse("${scheme}://app/privacy"))
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    ${CALL}
    super.onNewIntent(intent)
  }
`;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withHealthRationale(config) {
  return withMainActivity(config, activity => {
    const { contents } = activity.modResults;

    if (contents.includes(CALL)) {
      return activity;
    }

    if (!ON_CREATE.test(contents) || contents.includes('fun onNewIntent')) {
      throw new Error(
        'The privacy link needs a MainActivity with onCreate and no onNewIntent.'
      );
    }

    activity.modResults.contents = contents.replace(
      ON_CREATE,
      opening => `${members(config.scheme)}\n${opening}    ${CALL}\n`
    );

    return activity;
  });
};
