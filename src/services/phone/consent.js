import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  AdsConsentStatus,
} from 'react-native-google-mobile-ads';

const STATUSES = {
  [AdsConsentStatus.OBTAINED]: 'obtained',
  [AdsConsentStatus.NOT_REQUIRED]: 'notRequired',
};

/** OBTAINED means only that the form was answered, which includes a refusal. */
async function isPersonalizationGranted(info) {
  if (
    info.status !== AdsConsentStatus.OBTAINED ||
    !(await AdsConsent.getGdprApplies())
  ) {
    return false;
  }
  const choices = await AdsConsent.getUserChoices();
  return (
    choices.storeAndAccessInformationOnDevice &&
    choices.createAPersonalisedAdsProfile &&
    choices.selectPersonalisedAds
  );
}

const toConsent = async info => ({
  status: STATUSES[info.status] ?? 'unknown',
  canRequestAds: info.canRequestAds,
  allowsPersonalizedAds: await isPersonalizationGranted(info),
  hasPrivacyOptions:
    info.privacyOptionsRequirementStatus ===
    AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
});

export const consent = {
  gather: () => AdsConsent.gatherConsent().then(toConsent),
  showPrivacyOptions: () => AdsConsent.showPrivacyOptionsForm().then(toConsent),
};
