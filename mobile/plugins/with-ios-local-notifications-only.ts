import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds, which local notifications do not need.
 * Mods run in reverse order, so list this plugin before that one.
 */
const withIosLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withIosLocalNotificationsOnly;
