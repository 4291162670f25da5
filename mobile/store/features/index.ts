// Loads every definition at the start, because the outbox may hold a write from any screen.
import './account';
import './bring';
import './eventLinks';
import './events';
import './friends';
import './inbox';
import './plans';
