// As registered with both app stores.
export const APP_ID = 'com.nameplate.app';
export const PRO_PRODUCT_ID = 'nameplate_pro';
