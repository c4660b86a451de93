// A module runs only when first used (metro.config.cjs), but what an account keeps on the device must be loaded at the
// start and wiped at sign-out even if its screen is never opened. So every module that keeps some is named here.
import '../stores/billingStore';
import '../stores/chat/chatStores';
import '../stores/chat/draftStore';
import '../stores/places/placeIndexStore';
import './chat/ChatService';
import './feed/drafts';
import './feed/PostOutbox';
import './media/UploadService';
