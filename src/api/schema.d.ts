// Generated from server/openapi.json by `npm run generate:api`.

export interface paths {
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Declare Media
         * @description Idempotent. A refusal declares nothing, and its fieldErrors are keyed by media id.
         */
        post: operations["declare_media"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Media Content
         * @description The content type is the one detected at upload, never the declared one.
         */
        get: operations["get_media_content"];
        /**
         * Upload Media Part
         * @description A part has at most 5 MiB, and is ignored unless offset equals receivedBytes.
         *
         *     If the last part fails verification, the upload restarts at offset 0.
         */
        put: operations["upload_media_part"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{media_id}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Media Thumbnail
         * @description An upright JPEG of at most 480 px. A file, or a video without a poster, has none.
         */
        get: operations["get_media_thumbnail"];
        /**
         * Upload Video Poster
         * @description Sets a video's thumbnail, before its submission is sent.
         */
        put: operations["upload_video_poster"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Submissions
         * @description Newest first, by createdAt.
         */
        get: operations["list_submissions"];
        put?: never;
        /**
         * Create Submission
         * @description Idempotent: a repeated revisionId is acknowledged again and has no second effect.
         */
        post: operations["create_submission"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Save Submission Batch
         * @description Creates or edits up to 50 submissions and answers for each, in request order.
         */
        post: operations["save_submission_batch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{submission_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Submission */
        get: operations["get_submission"];
        /** Update Submission */
        put: operations["update_submission"];
        post?: never;
        /** Delete Submission */
        delete: operations["delete_submission"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{submission_id}/revisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Revisions
         * @description Every accepted revision, most recently received first.
         */
        get: operations["list_revisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start Sign In
         * @description E-mails a one-time code. The response is the same for known and unknown addresses.
         */
        post: operations["start_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Sign In */
        post: operations["verify_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Session
         * @description For an API key, `user` is its service account with the rights that it has now.
         */
        get: operations["get_session"];
        put?: never;
        post?: never;
        /**
         * Delete Session
         * @description Signs out. Works with an expired licence too.
         */
        delete: operations["delete_session"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answers while the process is running.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description Returns 503 while the database is unreachable.
         */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Organisation */
        get: operations["get_organisation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update Organisation
         * @description Change the attributes that the body has. Either all of them change or none does.
         */
        patch: operations["update_organisation"];
        trace?: never;
    };
    "/organisation/branding-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Branding Options */
        get: operations["get_branding_options"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisation/logo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Logo */
        get: operations["get_logo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisation/logo/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Logo Content */
        get: operations["get_logo_content"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organisation/logo/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Logo
         * @description Check, trim and resize a JPEG, PNG or WebP of up to 15 MB. Nothing is stored.
         */
        post: operations["preview_logo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api-keys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Api Keys
         * @description Newest first, with revoked keys last.
         */
        get: operations["list_api_keys"];
        put?: never;
        /**
         * Create Api Key
         * @description The caller must be a signed-in user who has every right in `rights`.
         */
        post: operations["create_api_key"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api-keys/{api_key_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Api Key */
        delete: operations["revoke_api_key"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Widgets */
        get: operations["list_widgets"];
        put?: never;
        /** Create Widget */
        post: operations["create_widget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards/values": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Widget Values
         * @description Every widget with its values, in order.
         */
        get: operations["list_widget_values"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Widget
         * @description The values of a widget that is not saved.
         */
        post: operations["preview_widget"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Reorder Widgets
         * @description Unknown ids are ignored, and unlisted widgets go last.
         */
        put: operations["reorder_widgets"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards/{widget_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Widget */
        get: operations["get_widget"];
        /** Update Widget */
        put: operations["update_widget"];
        post?: never;
        /** Delete Widget */
        delete: operations["delete_widget"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dashboards/{widget_id}/values": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Widget Values */
        get: operations["get_widget_values"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data-views/rows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List View Rows
         * @description With viewAll, sorting by a field that is personal in any version needs viewPersonalData.
         */
        post: operations["list_view_rows"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data-views/count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Count View Rows */
        post: operations["count_view_rows"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data-views/days": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List Day Counts
         * @description Counts one month's submissions per day in the organisation's time zone.
         */
        post: operations["list_day_counts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data-views/clusters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List Map Clusters
         * @description Groups the positions in `viewport` on a grid, largest cluster first.
         */
        post: operations["list_map_clusters"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/data-views/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List View Versions
         * @description Every published version, newest first. Their fields are the table's columns.
         */
        get: operations["list_view_versions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Submission Changes
         * @description The current state of each submission that was created, edited, erased or deleted.
         */
        get: operations["list_submission_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notifications
         * @description Newest first.
         */
        get: operations["list_notifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark Notifications Read
         * @description Idempotent. Unknown ids are ignored.
         */
        post: operations["mark_notifications_read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/stream": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream Events
         * @description Server-sent events: `refresh` on connecting and when the user's data changes, otherwise
         *     `heartbeat` every 30 s. The stream ends once the token is no longer accepted.
         */
        get: operations["stream_events"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Passkeys */
        get: operations["list_passkeys"];
        put?: never;
        /** Create Passkey */
        post: operations["create_passkey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/passkeys/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Passkey Registration */
        post: operations["start_passkey_registration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/passkeys/{passkey_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Passkey */
        delete: operations["delete_passkey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start Passkey Sign In */
        post: operations["start_passkey_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Passkey Sign In */
        post: operations["verify_passkey_sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Apple App Site Association */
        get: operations["get_apple_app_site_association"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Android Asset Links */
        get: operations["list_android_asset_links"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Places
         * @description Nearest first with `lat` and `lng`, and by name without them.
         */
        get: operations["list_places"];
        put?: never;
        /** Create Place */
        post: operations["create_place"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/revision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Place List Revision
         * @description A number that grows whenever a place is added or changed.
         */
        get: operations["get_place_list_revision"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/import/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Place Import
         * @description Reports what importing the CSV or XLSX file in the body would do, and changes nothing.
         */
        post: operations["preview_place_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Places
         * @description Imports every row of the CSV or XLSX file in the body, or none if any has an error.
         */
        post: operations["import_places"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Place */
        put: operations["update_place"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive Place */
        post: operations["archive_place"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places/{place_id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore Place */
        post: operations["restore_place"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Find Person Submissions */
        post: operations["find_person_submissions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy/erasures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Erase Person
         * @description Permanently erases the person's values. Their submissions can no longer be edited.
         */
        post: operations["erase_person"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Person Export */
        post: operations["create_person_export"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy/exports/{export_id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Person Export File
         * @description Built on request and never stored. Only its creator can download it, for one hour.
         */
        get: operations["get_person_export_file"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy/log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Privacy Log */
        get: operations["list_privacy_log"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/profile/photo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Upload Profile Photo
         * @description The body is a JPEG, PNG or WebP image of at most 10 MB.
         */
        put: operations["upload_profile_photo"];
        post?: never;
        /** Delete Profile Photo */
        delete: operations["delete_profile_photo"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/photos/{photo_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get User Photo
         * @description The target of a user's `photoUrl`. Any member of the organisation may read it.
         */
        get: operations["get_user_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/columns": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Report Columns
         * @description The columns that a layout can select, across all versions of the template.
         */
        get: operations["list_report_columns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-layouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Report Layouts */
        get: operations["list_report_layouts"];
        put?: never;
        /** Create Report Layout */
        post: operations["create_report_layout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-layouts/{layout_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Report Layout */
        put: operations["update_report_layout"];
        post?: never;
        /** Delete Report Layout */
        delete: operations["delete_report_layout"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-schedules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Report Schedules */
        get: operations["list_report_schedules"];
        put?: never;
        /** Create Report Schedule */
        post: operations["create_report_schedule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/report-schedules/{schedule_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Report Schedule */
        put: operations["update_report_schedule"];
        post?: never;
        /** Delete Report Schedule */
        delete: operations["delete_report_schedule"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Reports
         * @description The caller's own reports, newest first.
         */
        get: operations["list_reports"];
        put?: never;
        /** Create Report */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Report */
        get: operations["get_report"];
        put?: never;
        post?: never;
        /** Delete Report */
        delete: operations["delete_report"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Retry Report */
        post: operations["retry_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{report_id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download Report
         * @description Needs every right that the report's content needed when it was rendered.
         */
        get: operations["download_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/submissions.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export Submissions
         * @description Streams the visible submissions that are not deleted, oldest first.
         */
        get: operations["export_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/submissions/{submission_id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Submission Pdf */
        get: operations["download_submission_pdf"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Search Submissions
         * @description Searches answers, option labels, places and authors, ignoring case and accents.
         *
         *     Hits are newest first. Personal answers are never searched.
         */
        get: operations["search_submissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Tasks
         * @description Lists the caller's tasks, or the organisation's with planTasks or viewAll.
         */
        get: operations["list_tasks"];
        put?: never;
        /**
         * Create Task
         * @description With a recurrence, creates every occurrence and returns the first.
         */
        post: operations["create_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/overlaps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List Overlapping Tasks
         * @description Lists the assignees' first 100 open tasks that overlap any occurrence of a schedule.
         */
        post: operations["list_overlapping_tasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Task */
        get: operations["get_task"];
        put?: never;
        post?: never;
        /** Delete Task */
        delete: operations["delete_task"];
        options?: never;
        head?: never;
        /**
         * Update Task
         * @description An edit that is older than the stored one is refused with 409 task_edit_superseded.
         */
        patch: operations["update_task"];
        trace?: never;
    };
    "/tasks/{task_id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel Task */
        post: operations["cancel_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start Task
         * @description Changes only a planned task.
         */
        post: operations["start_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{task_id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Complete Task
         * @description Completes an open task that has no template.
         */
        post: operations["complete_task"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Templates
         * @description Lists templates without their fields, which are read per version.
         */
        get: operations["list_templates"];
        put?: never;
        /** Create Template */
        post: operations["create_template"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Template
         * @description Returns the working copy.
         */
        get: operations["get_template"];
        /** Update Template */
        put: operations["update_template"];
        post?: never;
        /**
         * Delete Template
         * @description Deletes a template that was never published.
         */
        delete: operations["delete_template"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish Template */
        post: operations["publish_template"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/archive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Archive Template */
        post: operations["archive_template"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Restore Template */
        post: operations["restore_template"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{template_id}/versions/{version}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Template Version */
        get: operations["get_template_version"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Groups
         * @description Requires manageGroups, or buildForms in order to choose a template's groups.
         */
        get: operations["list_groups"];
        put?: never;
        /** Create Group */
        post: operations["create_group"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{group_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Group */
        get: operations["get_group"];
        put?: never;
        post?: never;
        /**
         * Delete Group
         * @description Answers 409 `group_in_use` while a template is restricted to this group alone.
         */
        delete: operations["delete_group"];
        options?: never;
        head?: never;
        /**
         * Update Group
         * @description Answers 409 `last_admin` if no active user would keep manageGroups.
         */
        patch: operations["update_group"];
        trace?: never;
    };
    "/directory": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List User Summaries
         * @description The organisation's users, for assignee and author pickers. An API key is an inactive one.
         */
        get: operations["list_user_summaries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Users
         * @description By name. Each word of `q` must occur in the name or address, ignoring case and accents.
         */
        get: operations["list_users"];
        put?: never;
        /** Invite User */
        post: operations["invite_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/import/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview User Import
         * @description Reports what importing the CSV or XLSX file in the body would do, and changes nothing.
         */
        post: operations["preview_user_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import Users
         * @description Imports every row of the CSV or XLSX file in the body, or none if any has an error.
         */
        post: operations["import_users"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get User */
        get: operations["get_user"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Update User
         * @description Changing `active` or `email` signs the user out of every device.
         */
        patch: operations["update_user"];
        trace?: never;
    };
    "/users/{user_id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Resend Invitation */
        post: operations["resend_invitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{user_id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete User Sessions
         * @description Signs the user out of every device, and deletes their passkeys.
         */
        delete: operations["delete_user_sessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AndroidAssetLink */
        AndroidAssetLink: {
            /**
             * Relation
             * @default [
             *       "delegate_permission/common.handle_all_urls",
             *       "delegate_permission/common.get_login_creds"
             *     ]
             */
            relation: string[];
            target: components["schemas"]["AndroidAssetTarget"];
        };
        /** AndroidAssetTarget */
        AndroidAssetTarget: {
            /**
             * Namespace
             * @default android_app
             */
            namespace: string;
            /** Package Name */
            package_name: string;
            /** Sha256 Cert Fingerprints */
            sha256_cert_fingerprints: string[];
        };
        /** AnswerExcerpt */
        AnswerExcerpt: {
            /** Label */
            label: string;
            /** Segments */
            segments: components["schemas"]["TextSegment"][];
        };
        /** ApiKeyCreate */
        ApiKeyCreate: {
            /** Label */
            label: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
        };
        /** ApiKeyCreated */
        ApiKeyCreated: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Label */
            label: string;
            /** Lastcharacters */
            lastCharacters: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
            /**
             * Effectiverights
             * @description The rights that its creator still has.
             */
            effectiveRights: components["schemas"]["Right"][];
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /** Creatorname */
            creatorName: string;
            /** Iscreatoractive */
            isCreatorActive: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
            /** Revoked */
            revoked: boolean;
            /**
             * Key
             * @description The bearer token. No later response contains it.
             */
            key: string;
        };
        /** ApiKeyRead */
        ApiKeyRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Label */
            label: string;
            /** Lastcharacters */
            lastCharacters: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
            /**
             * Effectiverights
             * @description The rights that its creator still has.
             */
            effectiveRights: components["schemas"]["Right"][];
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /** Creatorname */
            creatorName: string;
            /** Iscreatoractive */
            isCreatorActive: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
            /** Revoked */
            revoked: boolean;
        };
        /** AppleAppSiteAssociation */
        AppleAppSiteAssociation: {
            webcredentials: components["schemas"]["AppleWebCredentials"];
        };
        /** AppleWebCredentials */
        AppleWebCredentials: {
            /** Apps */
            apps: string[];
        };
        /** BarcodeField */
        BarcodeField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /** Maxlength */
            maxLength?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "barcode";
        };
        /**
         * Bounds
         * @description Includes its edges. `west` exceeds `east` when the area crosses the antimeridian.
         */
        Bounds: {
            /** South */
            south: number;
            /** North */
            north: number;
            /** West */
            west: number;
            /** East */
            east: number;
        };
        /** BrandingOptions */
        BrandingOptions: {
            /** Timezones */
            timeZones: components["schemas"]["TimeZoneOption"][];
            /** Defaultmenu */
            defaultMenu: components["schemas"]["MenuItem"][];
        };
        /** CalculatedField */
        CalculatedField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "calculated";
            /**
             * Formula
             * @default
             * @example {quantity} * {unitPrice}
             */
            formula: string;
        };
        /** ChangePage */
        ChangePage: {
            /** Items */
            items: components["schemas"]["SubmissionRead"][];
            /**
             * Nextcursor
             * @description Always present. Store it, and send it with the next poll.
             */
            nextCursor: string;
            /** Hasmore */
            hasMore: boolean;
        };
        /** ChartPoint */
        ChartPoint: {
            /**
             * Kind
             * @enum {string}
             */
            kind: "interval" | "category" | "noPlace" | "other";
            /** Key */
            key: string;
            /**
             * Label
             * @description The name of a category.
             */
            label?: string | null;
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /**
             * Value
             * @description Null for an average of no answers.
             */
            value: number | null;
        };
        /**
         * Cluster
         * @description The submissions in one grid cell: their mean position and their extent.
         */
        Cluster: {
            /** Count */
            count: number;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            bounds: components["schemas"]["Bounds"];
        };
        /** ClusterQuery */
        ClusterQuery: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Authorid */
            authorId?: string | null;
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Status */
            status?: ("synced" | "deleted") | null;
            /** @description Selects submissions by position. */
            bounds?: components["schemas"]["Bounds"] | null;
            /**
             * @default {
             *       "south": -90,
             *       "north": 90,
             *       "west": -180,
             *       "east": 180
             *     }
             */
            viewport: components["schemas"]["Bounds"];
        };
        /** ConditionRule */
        ConditionRule: {
            /** Fieldid */
            fieldId: string;
            /**
             * Operator
             * @enum {string}
             */
            operator: "equals" | "notEquals" | "greaterThan" | "lessThan" | "isAnswered" | "isEmpty";
            /** Value */
            value?: boolean | number | string | null;
        };
        /** DateField */
        DateField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "date";
        };
        /** DateTimeField */
        DateTimeField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "dateTime";
        };
        /** DayCount */
        DayCount: {
            /** Count */
            count: number;
            /**
             * Day
             * Format: date
             */
            day: string;
        };
        /** DayCountQuery */
        DayCountQuery: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Authorid */
            authorId?: string | null;
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Status */
            status?: ("synced" | "deleted") | null;
            /** @description Selects submissions by position. */
            bounds?: components["schemas"]["Bounds"] | null;
            /**
             * Month
             * Format: date
             * @description Any day of the month to count.
             */
            month: string;
        };
        /** DecimalField */
        DecimalField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /** Min */
            min?: number | null;
            /** Max */
            max?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "decimal";
        };
        /** DeletionAcknowledgement */
        DeletionAcknowledgement: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Deletedat
             * Format: date-time
             */
            deletedAt: string;
        };
        /** EmailField */
        EmailField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default true
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /** Maxlength */
            maxLength?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "email";
        };
        /** ErrorBody */
        ErrorBody: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Fielderrors */
            fieldErrors: {
                [key: string]: string;
            };
        };
        FieldDef: components["schemas"]["BarcodeField"] | components["schemas"]["CalculatedField"] | components["schemas"]["DateField"] | components["schemas"]["DateTimeField"] | components["schemas"]["DecimalField"] | components["schemas"]["EmailField"] | components["schemas"]["FileField"] | components["schemas"]["LocationField"] | components["schemas"]["LongTextField"] | components["schemas"]["MultiChoiceField"] | components["schemas"]["NumberField"] | components["schemas"]["PhoneField"] | components["schemas"]["PhotoField"] | components["schemas"]["RatingField"] | components["schemas"]["SectionField"] | components["schemas"]["SignatureField"] | components["schemas"]["SingleChoiceField"] | components["schemas"]["SliderField"] | components["schemas"]["TextField"] | components["schemas"]["TimeField"] | components["schemas"]["VideoField"] | components["schemas"]["YesNoField"];
        /** FileField */
        FileField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Maxcount
             * @default 5
             */
            maxCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "file";
        };
        /** GroupCreate */
        GroupCreate: {
            /** Name */
            name: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
            /**
             * Isdefault
             * @default false
             */
            isDefault: boolean;
            /** Memberids */
            memberIds?: string[];
        };
        /** GroupDetail */
        GroupDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
            /**
             * Isdefault
             * @default false
             */
            isDefault: boolean;
            /**
             * Membercount
             * @default 0
             */
            memberCount: number;
            /** Memberids */
            memberIds: string[];
            /**
             * Exclusivetemplatenames
             * @description Templates restricted to this group alone. They prevent its deletion.
             */
            exclusiveTemplateNames: string[];
        };
        /** GroupRead */
        GroupRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Rights */
            rights: components["schemas"]["Right"][];
            /**
             * Isdefault
             * @default false
             */
            isDefault: boolean;
            /**
             * Membercount
             * @default 0
             */
            memberCount: number;
        };
        /**
         * GroupUpdate
         * @description Members are sent as changes, so that a concurrent admin's additions are kept.
         */
        GroupUpdate: {
            /** Name */
            name?: string | null;
            /** Rights */
            rights?: components["schemas"]["Right"][] | null;
            /** Isdefault */
            isDefault?: boolean | null;
            /** Addedmemberids */
            addedMemberIds?: string[];
            /** Removedmemberids */
            removedMemberIds?: string[];
        };
        /** HealthRead */
        HealthRead: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * ImportAction
         * @enum {string}
         */
        ImportAction: "create" | "update" | "keep";
        /**
         * ImportResult
         * @description The counts cover the whole file. `errors`, and `rows` per action, hold only the first.
         */
        ImportResult: {
            /** Rowcount */
            rowCount: number;
            /** Actioncounts */
            actionCounts: {
                [key: string]: number;
            };
            /** Errorcount */
            errorCount: number;
            /** Rows */
            rows: components["schemas"]["ImportRow"][];
            /** Errors */
            errors: components["schemas"]["ImportRowError"][];
            /** Ignoredheadings */
            ignoredHeadings: string[];
        };
        /** ImportRow */
        ImportRow: {
            /** Rownumber */
            rowNumber: number;
            action: components["schemas"]["ImportAction"];
            /** Title */
            title: string;
            /** Details */
            details: string[];
        };
        /**
         * ImportRowError
         * @description `column` is null for a fault of the whole row. A duplicate has `otherRowNumber`.
         */
        ImportRowError: {
            /** Rownumber */
            rowNumber: number;
            /** Column */
            column: string | null;
            /** Value */
            value: string;
            /** Code */
            code: string;
            /** Otherrownumber */
            otherRowNumber: number | null;
        };
        /** LayoutColumn */
        LayoutColumn: {
            /** Key */
            key: string;
            /**
             * Label
             * @description Empty for the column's own label.
             * @default
             */
            label: string;
        };
        /**
         * LicenceStatus
         * @enum {string}
         */
        LicenceStatus: "active" | "expired";
        /** LocationField */
        LocationField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "location";
            /**
             * Targetaccuracymeters
             * @default 20
             */
            targetAccuracyMeters: number;
            /**
             * Offersplaces
             * @default true
             */
            offersPlaces: boolean;
        };
        /** Logo */
        Logo: {
            /** Pngbase64 */
            pngBase64: string;
            /**
             * Aspectratio
             * @description Width divided by height, from 1 to 4.
             */
            aspectRatio: number;
            /**
             * Islight
             * @description Whether the logo needs a dark background.
             */
            isLight: boolean;
        };
        /** LongTextField */
        LongTextField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /** Maxlength */
            maxLength?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "longText";
        };
        /**
         * MalformedWrite
         * @description A batch item that is not a SubmissionWrite. It is rejected without failing the batch.
         */
        MalformedWrite: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Revisionid
             * Format: uuid
             */
            revisionId: string;
        } & {
            [key: string]: unknown;
        };
        /** MediaDeclaration */
        MediaDeclaration: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Submissionid
             * Format: uuid
             */
            submissionId: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "photo" | "video" | "signature" | "file";
            /** Contenttype */
            contentType: string;
            /** Bytes */
            bytes: number;
            /** Sha256 */
            sha256: string;
        };
        /** MediaDeclarationBatch */
        MediaDeclarationBatch: {
            /** Items */
            items: components["schemas"]["MediaDeclaration"][];
        };
        /** MenuItem */
        MenuItem: {
            /**
             * Key
             * @enum {string}
             */
            key: "forms" | "tasks" | "calendar" | "search" | "dashboards" | "reports" | "admin";
            /**
             * Label
             * @description An empty label selects the app's own translated name for the item.
             */
            label: string;
            /** Icon */
            icon: string;
            /** Order */
            order: number;
            /**
             * Ishidden
             * @default false
             */
            isHidden: boolean;
        };
        /** MultiChoiceField */
        MultiChoiceField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Options
             * @default []
             */
            options: components["schemas"]["Option"][];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "multiChoice";
        };
        /** NotificationDetails */
        NotificationDetails: {
            /**
             * Start
             * @description The task's start.
             */
            start?: string | null;
            /**
             * Occurrencecount
             * @description Above 1 for a series of tasks.
             * @default 1
             */
            occurrenceCount: number;
            /**
             * Format
             * @description The report's file format.
             */
            format?: string | null;
        };
        /**
         * NotificationKind
         * @enum {string}
         */
        NotificationKind: "taskAssigned" | "taskRescheduled" | "taskCancelled" | "taskEditReplaced" | "reportReady" | "reportFailed";
        /** NotificationPage */
        NotificationPage: {
            /** Unreadcount */
            unreadCount: number;
            /** Items */
            items: components["schemas"]["NotificationRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** NotificationRead */
        NotificationRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /**
             * Title
             * @description The task's title, or the name of the report's template.
             */
            title: string;
            /**
             * Subjectid
             * Format: uuid
             * @description The id of the task or report.
             */
            subjectId: string;
            details: components["schemas"]["NotificationDetails"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Readat */
            readAt: string | null;
        };
        /** NumberField */
        NumberField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /** Min */
            min?: number | null;
            /** Max */
            max?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "number";
        };
        /** Option */
        Option: {
            /** Id */
            id: string;
            /** Label */
            label: string;
            /** Score */
            score?: number | null;
        };
        /** OrganisationRead */
        OrganisationRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Timezone */
            timeZone: string;
            licenceStatus: components["schemas"]["LicenceStatus"];
            /**
             * Licenceends
             * Format: date
             */
            licenceEnds: string;
            /**
             * Logourl
             * @description A path on this API that needs a token.
             */
            logoUrl: string | null;
            /** Primarycolor */
            primaryColor: string;
            /** Secondarycolor */
            secondaryColor: string;
            /** Menu */
            menu: components["schemas"]["MenuItem"][];
        };
        /**
         * OrganisationUpdate
         * @description An absent or null attribute is unchanged, except that a null `logoBase64` removes it.
         */
        OrganisationUpdate: {
            /** Name */
            name?: string | null;
            /** Timezone */
            timeZone?: string | null;
            /** Primarycolor */
            primaryColor?: string | null;
            /** Secondarycolor */
            secondaryColor?: string | null;
            /** Menu */
            menu?: components["schemas"]["MenuItem"][] | null;
            /**
             * Logobase64
             * @description A JPEG, PNG or WebP image.
             */
            logoBase64?: string | null;
        };
        /** OverlapQuery */
        OverlapQuery: {
            /** Assigneeids */
            assigneeIds: string[];
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            recurrence?: components["schemas"]["Recurrence"] | null;
            /** Excludedtaskid */
            excludedTaskId?: string | null;
        };
        /** Page[ApiKeyRead] */
        Page_ApiKeyRead_: {
            /** Items */
            items: components["schemas"]["ApiKeyRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[Cluster] */
        Page_Cluster_: {
            /** Items */
            items: components["schemas"]["Cluster"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[DayCount] */
        Page_DayCount_: {
            /** Items */
            items: components["schemas"]["DayCount"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[GroupRead] */
        Page_GroupRead_: {
            /** Items */
            items: components["schemas"]["GroupRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[PasskeyRead] */
        Page_PasskeyRead_: {
            /** Items */
            items: components["schemas"]["PasskeyRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[PersonMatchRead] */
        Page_PersonMatchRead_: {
            /** Items */
            items: components["schemas"]["PersonMatchRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[PlaceRead] */
        Page_PlaceRead_: {
            /** Items */
            items: components["schemas"]["PlaceRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[PrivacyLogEntryRead] */
        Page_PrivacyLogEntryRead_: {
            /** Items */
            items: components["schemas"]["PrivacyLogEntryRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReportColumnRead] */
        Page_ReportColumnRead_: {
            /** Items */
            items: components["schemas"]["ReportColumnRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReportLayoutRead] */
        Page_ReportLayoutRead_: {
            /** Items */
            items: components["schemas"]["ReportLayoutRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReportRead] */
        Page_ReportRead_: {
            /** Items */
            items: components["schemas"]["ReportRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[ReportScheduleRead] */
        Page_ReportScheduleRead_: {
            /** Items */
            items: components["schemas"]["ReportScheduleRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[RevisionRead] */
        Page_RevisionRead_: {
            /** Items */
            items: components["schemas"]["RevisionRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SearchHit] */
        Page_SearchHit_: {
            /** Items */
            items: components["schemas"]["SearchHit"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[SubmissionRead] */
        Page_SubmissionRead_: {
            /** Items */
            items: components["schemas"]["SubmissionRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[TaskRead] */
        Page_TaskRead_: {
            /** Items */
            items: components["schemas"]["TaskRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[TemplateSummary] */
        Page_TemplateSummary_: {
            /** Items */
            items: components["schemas"]["TemplateSummary"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[TemplateVersionRead] */
        Page_TemplateVersionRead_: {
            /** Items */
            items: components["schemas"]["TemplateVersionRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[UserListItem] */
        Page_UserListItem_: {
            /** Items */
            items: components["schemas"]["UserListItem"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[UserSummary] */
        Page_UserSummary_: {
            /** Items */
            items: components["schemas"]["UserSummary"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[WidgetRead] */
        Page_WidgetRead_: {
            /** Items */
            items: components["schemas"]["WidgetRead"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** Page[WidgetWithValues] */
        Page_WidgetWithValues_: {
            /** Items */
            items: components["schemas"]["WidgetWithValues"][];
            /** Nextcursor */
            nextCursor?: string | null;
        };
        /** PasskeyCreate */
        PasskeyCreate: {
            /** Label */
            label: string;
            /**
             * Credential
             * @description A WebAuthn RegistrationResponseJSON.
             */
            credential: {
                [key: string]: unknown;
            };
        };
        /** PasskeyOptions */
        PasskeyOptions: {
            /**
             * Publickey
             * @description WebAuthn options in their JSON form.
             */
            publicKey: {
                [key: string]: unknown;
            };
        };
        /** PasskeyRead */
        PasskeyRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Label */
            label: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
        };
        /** PasskeySignIn */
        PasskeySignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Credential
             * @description A WebAuthn AuthenticationResponseJSON.
             */
            credential: {
                [key: string]: unknown;
            };
        };
        /** PersonMatchRead */
        PersonMatchRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Templatename */
            templateName: string;
            /**
             * Fieldlabels
             * @description The personal fields that have an answer.
             */
            fieldLabels: string[];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** PersonQuery */
        PersonQuery: {
            /**
             * Contact
             * @description An exact e-mail address or phone number.
             */
            contact: string;
        };
        /** PhoneField */
        PhoneField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default true
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /** Maxlength */
            maxLength?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "phone";
        };
        /** PhotoField */
        PhotoField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Maxcount
             * @default 10
             */
            maxCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "photo";
            /**
             * Iscameraonly
             * @default false
             */
            isCameraOnly: boolean;
        };
        /** PlaceListRevision */
        PlaceListRevision: {
            /** Revision */
            revision: number;
        };
        /** PlaceRead */
        PlaceRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Address */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Isarchived */
            isArchived: boolean;
        };
        /** PlaceWrite */
        PlaceWrite: {
            /** Name */
            name: string;
            /**
             * Address
             * @default
             */
            address: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** PrivacyLogEntryRead */
        PrivacyLogEntryRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Action
             * @enum {string}
             */
            action: "export" | "erasure" | "retention";
            /** Actorname */
            actorName?: string | null;
            /** Subject */
            subject: string;
            /** Submissioncount */
            submissionCount: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ProfileUpdate
         * @description An omitted attribute is unchanged. An empty `phone` removes the number.
         */
        ProfileUpdate: {
            /** Displayname */
            displayName?: string | null;
            /** Phone */
            phone?: string | null;
        };
        /** RatingField */
        RatingField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /**
             * Min
             * @default 1
             */
            min: number;
            /**
             * Max
             * @default 5
             */
            max: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "rating";
        };
        /** ReadReceipt */
        ReadReceipt: {
            /**
             * Ids
             * @default []
             */
            ids: string[];
            /**
             * Createduntil
             * @description Also marks every notification created up to this instant.
             */
            createdUntil?: string | null;
        };
        /** Recurrence */
        Recurrence: {
            /**
             * Frequency
             * @enum {string}
             */
            frequency: "daily" | "weekly" | "monthly";
            /**
             * Weekdays
             * @description For weekly: 1 is Monday and 7 is Sunday.
             * @default []
             */
            weekdays: number[];
            /**
             * Until
             * Format: date
             * @description The last day on which an occurrence may start.
             */
            until: string;
            /**
             * Timezone
             * @description Whose local time is kept. Defaults to the organisation's.
             */
            timeZone?: string | null;
        };
        /** RecurrenceRead */
        RecurrenceRead: {
            /**
             * Frequency
             * @enum {string}
             */
            frequency: "daily" | "weekly" | "monthly";
            /** Weekdays */
            weekdays: number[];
            /**
             * Until
             * Format: date
             */
            until: string;
            /** Timezone */
            timeZone: string | null;
        };
        /** ReportColumnRead */
        ReportColumnRead: {
            /** Key */
            key: string;
            /** Label */
            label: string;
            /**
             * Sectionid
             * @description The repeating section that holds the column.
             */
            sectionId: string | null;
            /** Sectionlabel */
            sectionLabel: string | null;
            /**
             * Isremoved
             * @description True if only earlier versions have the field.
             */
            isRemoved: boolean;
        };
        /**
         * ReportCreate
         * @description `from` and `to` are inclusive days in the organisation's time zone.
         */
        ReportCreate: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            format: components["schemas"]["ReportFormat"];
            /** Layoutid */
            layoutId?: string | null;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
        };
        /**
         * ReportFormat
         * @enum {string}
         */
        ReportFormat: "xlsx" | "pdf" | "docx";
        /**
         * ReportFrequency
         * @enum {string}
         */
        ReportFrequency: "daily" | "weekly" | "monthly";
        /** ReportLayoutCreate */
        ReportLayoutCreate: {
            /** Name */
            name: string;
            /** Columns */
            columns: components["schemas"]["LayoutColumn"][];
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
        };
        /** ReportLayoutRead */
        ReportLayoutRead: {
            /** Name */
            name: string;
            /** Columns */
            columns: components["schemas"]["LayoutColumn"][];
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** ReportLayoutUpdate */
        ReportLayoutUpdate: {
            /** Name */
            name: string;
            /** Columns */
            columns: components["schemas"]["LayoutColumn"][];
        };
        /** ReportRead */
        ReportRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /**
             * Requestedby
             * Format: uuid
             */
            requestedBy: string;
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Templatename */
            templateName: string;
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            format: components["schemas"]["ReportFormat"];
            /** Layoutname */
            layoutName: string | null;
            /** Isscheduled */
            isScheduled: boolean;
            status: components["schemas"]["ReportStatus"];
            /** Errorcode */
            errorCode: string | null;
            /** Submissioncount */
            submissionCount: number | null;
            /** Bytes */
            bytes: number | null;
            /**
             * Fileurl
             * @description Null unless the report is ready and the caller has the rights to its content.
             */
            fileUrl?: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ReportScheduleRead */
        ReportScheduleRead: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            format: components["schemas"]["ReportFormat"];
            /** Layoutid */
            layoutId?: string | null;
            frequency: components["schemas"]["ReportFrequency"];
            /**
             * Isactive
             * @default true
             */
            isActive: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Nextrunat
             * Format: date-time
             */
            nextRunAt: string;
        };
        /** ReportScheduleWrite */
        ReportScheduleWrite: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            format: components["schemas"]["ReportFormat"];
            /** Layoutid */
            layoutId?: string | null;
            frequency: components["schemas"]["ReportFrequency"];
            /**
             * Isactive
             * @default true
             */
            isActive: boolean;
        };
        /**
         * ReportStatus
         * @enum {string}
         */
        ReportStatus: "pending" | "running" | "ready" | "failed";
        /** RevisionRead */
        RevisionRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Values */
            values: {
                [key: string]: unknown;
            };
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Iscurrent */
            isCurrent: boolean;
            /** Isconflict */
            isConflict: boolean;
        };
        /**
         * Right
         * @enum {string}
         */
        Right: "fillForms" | "editOwnSynced" | "deleteOwnSynced" | "viewAll" | "viewPersonalData" | "planTasks" | "viewDashboards" | "runReports" | "buildForms" | "manageBranding" | "manageGroups" | "manageApi" | "erasePersonalData";
        /** RowQuery */
        RowQuery: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Authorid */
            authorId?: string | null;
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Status */
            status?: ("synced" | "deleted") | null;
            /** @description Selects submissions by position. */
            bounds?: components["schemas"]["Bounds"] | null;
            /**
             * Isdescending
             * @default true
             */
            isDescending: boolean;
            /**
             * Limit
             * @default 50
             */
            limit: number;
            /** Cursor */
            cursor?: string | null;
            /**
             * Sortby
             * @description A built-in column or a field id.
             * @default $createdAt
             */
            sortBy: ("$createdAt" | "$title" | "$author" | "$score") | string;
        };
        /** SearchHit */
        SearchHit: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Templatename */
            templateName: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Authorname */
            authorName: string;
            /** Title */
            title: string;
            /**
             * Status
             * @default synced
             * @constant
             */
            status: "synced";
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Titlesegments */
            titleSegments: components["schemas"]["TextSegment"][];
            /** Authorsegments */
            authorSegments: components["schemas"]["TextSegment"][];
            /** Excerpts */
            excerpts: components["schemas"]["AnswerExcerpt"][];
        };
        /**
         * SectionField
         * @description Starts a section, which holds the fields up to the next section.
         */
        SectionField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "section";
            /**
             * Isrepeating
             * @default false
             */
            isRepeating: boolean;
        };
        /** SessionCreated */
        SessionCreated: {
            user: components["schemas"]["UserRead"];
            organisation: components["schemas"]["OrganisationRead"];
            /** Token */
            token: string;
        };
        /** SessionRead */
        SessionRead: {
            user: components["schemas"]["UserRead"];
            organisation: components["schemas"]["OrganisationRead"];
        };
        /** SignInStart */
        SignInStart: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** SignInStarted */
        SignInStarted: {
            /** Expiresinseconds */
            expiresInSeconds: number;
        };
        /** SignInVerify */
        SignInVerify: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** SignatureField */
        SignatureField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default true
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Maxcount
             * @default 1
             */
            maxCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "signature";
        };
        /** SingleChoiceField */
        SingleChoiceField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Options
             * @default []
             */
            options: components["schemas"]["Option"][];
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "singleChoice";
        };
        /** SliderField */
        SliderField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Unit
             * @default
             */
            unit: string;
            /**
             * Min
             * @default 0
             */
            min: number;
            /**
             * Max
             * @default 100
             */
            max: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "slider";
            /**
             * Step
             * @default 1
             */
            step: number;
        };
        /** SubmissionBatch */
        SubmissionBatch: {
            /** Items */
            items: (components["schemas"]["SubmissionWrite"] | components["schemas"]["MalformedWrite"])[];
        };
        /** SubmissionBatchResult */
        SubmissionBatchResult: {
            /** Items */
            items: (components["schemas"]["WriteAcknowledgement"] | components["schemas"]["WriteRejection"])[];
        };
        /** SubmissionCount */
        SubmissionCount: {
            /** Count */
            count: number;
        };
        /** SubmissionRead */
        SubmissionRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /**
             * Revisionid
             * Format: uuid
             */
            revisionId: string;
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Templateversion */
            templateVersion: number;
            /** Templatename */
            templateName: string;
            /** Taskid */
            taskId: string | null;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Authorname */
            authorName: string;
            /** Title */
            title: string;
            /** Values */
            values: {
                [key: string]: unknown;
            };
            /**
             * Withheldfieldids
             * @description Personal fields whose answers the caller may not read.
             */
            withheldFieldIds: string[];
            /** Score */
            score: number | null;
            /** Mediaids */
            mediaIds: string[];
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Placename */
            placeName: string | null;
            /**
             * Status
             * @default synced
             * @constant
             */
            status: "synced";
            /** Consentedat */
            consentedAt: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Receivedat
             * Format: date-time
             */
            receivedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Erasedat
             * @description When personal values were last erased.
             */
            erasedAt: string | null;
        };
        /** SubmissionWrite */
        SubmissionWrite: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Revisionid
             * Format: uuid
             */
            revisionId: string;
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Templateversion */
            templateVersion: number;
            /** Values */
            values: {
                [key: string]: unknown;
            };
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Sentat
             * Format: date-time
             * @description The client's clock when it sent the request.
             */
            sentAt: string;
            /** Baserevisionid */
            baseRevisionId?: string | null;
            /** Taskid */
            taskId?: string | null;
            /** Consentedat */
            consentedAt?: string | null;
        };
        /** TaskCreate */
        TaskCreate: {
            /** Assigneeids */
            assigneeIds: string[];
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            recurrence?: components["schemas"]["Recurrence"] | null;
            /**
             * Id
             * Format: uuid
             * @description Prevents a duplicate on a retry.
             */
            id?: string;
            /** Title */
            title: string;
            /**
             * Notes
             * @default
             */
            notes: string;
            /** Templateid */
            templateId?: string | null;
            /** Placeid */
            placeId?: string | null;
        };
        /** TaskRead */
        TaskRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Title */
            title: string;
            /** Notes */
            notes: string;
            /** Assigneeids */
            assigneeIds: string[];
            /** Templateid */
            templateId: string | null;
            /** Placeid */
            placeId: string | null;
            /** Placename */
            placeName: string | null;
            /** Placeaddress */
            placeAddress: string | null;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            recurrence: components["schemas"]["RecurrenceRead"] | null;
            status: components["schemas"]["TaskStatus"];
            /** Completedby */
            completedBy: string | null;
            /** Submissionid */
            submissionId: string | null;
            /**
             * Createdby
             * Format: uuid
             */
            createdBy: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * TaskStatus
         * @enum {string}
         */
        TaskStatus: "planned" | "inProgress" | "done" | "cancelled";
        /**
         * TaskUpdate
         * @description An omitted attribute is unchanged. Null removes templateId or placeId.
         */
        TaskUpdate: {
            /** Title */
            title?: string | null;
            /** Notes */
            notes?: string | null;
            /** Assigneeids */
            assigneeIds?: string[] | null;
            /** Templateid */
            templateId?: string | null;
            /** Placeid */
            placeId?: string | null;
            /** Start */
            start?: string | null;
            /** End */
            end?: string | null;
            /**
             * Scope
             * @default single
             * @enum {string}
             */
            scope: "single" | "following";
            /**
             * Updatedat
             * Format: date-time
             * @description When the editor made the change.
             */
            updatedAt: string;
            /**
             * Sentat
             * Format: date-time
             * @description The client's clock when it sent the request.
             */
            sentAt: string;
            /**
             * Baseupdatedat
             * @description The updatedAt of the copy that was edited.
             */
            baseUpdatedAt?: string | null;
        };
        /** TemplateCreate */
        TemplateCreate: {
            /** Name */
            name: string;
            /**
             * Fields
             * @default []
             */
            fields: components["schemas"]["FieldDef"][];
            /**
             * Allowedgroupids
             * @description An empty list allows every group.
             * @default []
             */
            allowedGroupIds: string[];
            /**
             * Consentnotice
             * @default
             */
            consentNotice: string;
            /**
             * Retentiondays
             * @description Personal values are erased after this time.
             */
            retentionDays?: number | null;
        };
        /** TemplatePrecondition */
        TemplatePrecondition: {
            /**
             * Baseupdatedat
             * @description The updatedAt that was edited. A stale one gets 409.
             */
            baseUpdatedAt?: string | null;
        };
        /** TemplateRead */
        TemplateRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Version */
            version: number;
            status: components["schemas"]["TemplateStatus"];
            /** Hasunpublishedchanges */
            hasUnpublishedChanges: boolean;
            /** Allowedgroupids */
            allowedGroupIds: string[];
            /** Retentiondays */
            retentionDays: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Fields */
            fields: components["schemas"]["FieldDef"][];
            /** Consentnotice */
            consentNotice: string;
        };
        /**
         * TemplateStatus
         * @enum {string}
         */
        TemplateStatus: "draft" | "published" | "archived";
        /** TemplateSummary */
        TemplateSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Name */
            name: string;
            /** Version */
            version: number;
            status: components["schemas"]["TemplateStatus"];
            /** Hasunpublishedchanges */
            hasUnpublishedChanges: boolean;
            /** Allowedgroupids */
            allowedGroupIds: string[];
            /** Retentiondays */
            retentionDays: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** TemplateUpdate */
        TemplateUpdate: {
            /** Name */
            name: string;
            /**
             * Fields
             * @default []
             */
            fields: components["schemas"]["FieldDef"][];
            /**
             * Allowedgroupids
             * @description An empty list allows every group.
             * @default []
             */
            allowedGroupIds: string[];
            /**
             * Consentnotice
             * @default
             */
            consentNotice: string;
            /**
             * Retentiondays
             * @description Personal values are erased after this time.
             */
            retentionDays?: number | null;
            /**
             * Baseupdatedat
             * @description The updatedAt that was edited. A stale one gets 409.
             */
            baseUpdatedAt?: string | null;
        };
        /** TemplateVersionRead */
        TemplateVersionRead: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Version */
            version: number;
            /** Name */
            name: string;
            /** Fields */
            fields: components["schemas"]["FieldDef"][];
            /** Consentnotice */
            consentNotice: string;
            /**
             * Publishedat
             * Format: date-time
             */
            publishedAt: string;
        };
        /** TextField */
        TextField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /** Maxlength */
            maxLength?: number | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "text";
        };
        /** TextSegment */
        TextSegment: {
            /** Text */
            text: string;
            /** Ismatch */
            isMatch: boolean;
        };
        /** TimeField */
        TimeField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "time";
        };
        /** TimeZoneOption */
        TimeZoneOption: {
            /** Id */
            id: string;
            /** City */
            city: string;
            /** Country */
            country: string | null;
            /** Offsetminutes */
            offsetMinutes: number;
        };
        /** UnreadCount */
        UnreadCount: {
            /** Unreadcount */
            unreadCount: number;
        };
        /**
         * UploadProgress
         * @description The upload is complete and verified when receivedBytes equals the declared bytes.
         */
        UploadProgress: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Receivedbytes */
            receivedBytes: number;
        };
        /** UploadProgressBatch */
        UploadProgressBatch: {
            /** Items */
            items: components["schemas"]["UploadProgress"][];
        };
        /** UserCreate */
        UserCreate: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Displayname */
            displayName: string;
            /**
             * Phone
             * @default
             */
            phone: string;
            /**
             * Groupids
             * @description Omit it for the default groups.
             */
            groupIds?: string[] | null;
        };
        /** UserDetail */
        UserDetail: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Phone */
            phone: string;
            /** Photourl */
            photoUrl: string | null;
            /** Groupids */
            groupIds: string[];
            /** Rights */
            rights: components["schemas"]["Right"][];
            /** Active */
            active: boolean;
            /** Lastsignedinat */
            lastSignedInAt: string | null;
            /** Devicecount */
            deviceCount: number;
            /** Apikeycount */
            apiKeyCount: number;
        };
        /** UserListItem */
        UserListItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Phone */
            phone: string;
            /** Photourl */
            photoUrl: string | null;
            /** Groupids */
            groupIds: string[];
            /** Rights */
            rights: components["schemas"]["Right"][];
            /** Active */
            active: boolean;
            /** Lastsignedinat */
            lastSignedInAt: string | null;
        };
        /** UserRead */
        UserRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Phone */
            phone: string;
            /** Photourl */
            photoUrl: string | null;
            /** Groupids */
            groupIds: string[];
            /** Rights */
            rights: components["schemas"]["Right"][];
            /** Active */
            active: boolean;
        };
        /**
         * UserSummary
         * @description What every member of an organisation may know about a colleague.
         */
        UserSummary: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Displayname */
            displayName: string;
            /** Photourl */
            photoUrl?: string | null;
            /** Active */
            active: boolean;
        };
        /**
         * UserUpdate
         * @description An omitted attribute is unchanged.
         */
        UserUpdate: {
            /** Email */
            email?: string | null;
            /** Displayname */
            displayName?: string | null;
            /** Phone */
            phone?: string | null;
            /** Groupids */
            groupIds?: string[] | null;
            /** Active */
            active?: boolean | null;
        };
        /** VideoField */
        VideoField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * Maxcount
             * @default 1
             */
            maxCount: number;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "video";
            /**
             * Iscameraonly
             * @default false
             */
            isCameraOnly: boolean;
        };
        /** ViewFilters */
        ViewFilters: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /** Authorid */
            authorId?: string | null;
            /** From */
            from?: string | null;
            /** To */
            to?: string | null;
            /** Status */
            status?: ("synced" | "deleted") | null;
            /** @description Selects submissions by position. */
            bounds?: components["schemas"]["Bounds"] | null;
        };
        /** VisibilityCondition */
        VisibilityCondition: {
            /**
             * Match
             * @default all
             * @enum {string}
             */
            match: "all" | "any";
            /** Rules */
            rules: components["schemas"]["ConditionRule"][];
        };
        /** WidgetDefinition */
        WidgetDefinition: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /**
             * Metric
             * @enum {string}
             */
            metric: "count" | "sum" | "avg";
            /**
             * Fieldid
             * @description The numeric field of a sum or average. `$score` averages scores.
             */
            fieldId?: string | "$score" | null;
            /**
             * Chart
             * @enum {string}
             */
            chart: "number" | "bar" | "line" | "pie";
            /** Groupby */
            groupBy?: ("day" | "week" | "month" | "author" | "place" | "option") | null;
            /**
             * Groupfieldid
             * @description The choice or yesNo field of groupBy=option. A count may name it in fieldId.
             */
            groupFieldId?: string | null;
            /**
             * Period
             * @description Overrides the request's period.
             */
            period?: ("today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days") | null;
            /** Target */
            target?: number | null;
            /**
             * Targetdays
             * @description Makes the target of a count or sum a rate, which is scaled to the period.
             */
            targetDays?: number | null;
            /**
             * Targetdirection
             * @default atLeast
             * @enum {string}
             */
            targetDirection: "atLeast" | "atMost";
        };
        /** WidgetOrder */
        WidgetOrder: {
            /** Ids */
            ids: string[];
        };
        /** WidgetRead */
        WidgetRead: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /**
             * Metric
             * @enum {string}
             */
            metric: "count" | "sum" | "avg";
            /**
             * Fieldid
             * @description The numeric field of a sum or average. `$score` averages scores.
             */
            fieldId?: string | "$score" | null;
            /**
             * Chart
             * @enum {string}
             */
            chart: "number" | "bar" | "line" | "pie";
            /** Groupby */
            groupBy?: ("day" | "week" | "month" | "author" | "place" | "option") | null;
            /**
             * Groupfieldid
             * @description The choice or yesNo field of groupBy=option. A count may name it in fieldId.
             */
            groupFieldId?: string | null;
            /**
             * Period
             * @description Overrides the request's period.
             */
            period?: ("today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days") | null;
            /** Target */
            target?: number | null;
            /**
             * Targetdays
             * @description Makes the target of a count or sum a rate, which is scaled to the period.
             */
            targetDays?: number | null;
            /**
             * Targetdirection
             * @default atLeast
             * @enum {string}
             */
            targetDirection: "atLeast" | "atMost";
            /** Title */
            title: string;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
        };
        /** WidgetValues */
        WidgetValues: {
            /**
             * From
             * Format: date
             */
            from: string;
            /**
             * To
             * Format: date
             */
            to: string;
            /**
             * Isavailable
             * @description False once a field has become personal.
             * @default true
             */
            isAvailable: boolean;
            /**
             * Value
             * @description Over the whole period. Null for groupBy=option, whose categories can overlap.
             */
            value?: number | null;
            /**
             * Points
             * @description Empty without groupBy.
             * @default []
             */
            points: components["schemas"]["ChartPoint"][];
            /**
             * Unit
             * @default
             */
            unit: string;
            /**
             * Target
             * @description For each point, or else for `value`.
             */
            target?: number | null;
        };
        /** WidgetWithValues */
        WidgetWithValues: {
            widget: components["schemas"]["WidgetRead"];
            values: components["schemas"]["WidgetValues"];
        };
        /** WidgetWrite */
        WidgetWrite: {
            /**
             * Templateid
             * Format: uuid
             */
            templateId: string;
            /**
             * Metric
             * @enum {string}
             */
            metric: "count" | "sum" | "avg";
            /**
             * Fieldid
             * @description The numeric field of a sum or average. `$score` averages scores.
             */
            fieldId?: string | "$score" | null;
            /**
             * Chart
             * @enum {string}
             */
            chart: "number" | "bar" | "line" | "pie";
            /** Groupby */
            groupBy?: ("day" | "week" | "month" | "author" | "place" | "option") | null;
            /**
             * Groupfieldid
             * @description The choice or yesNo field of groupBy=option. A count may name it in fieldId.
             */
            groupFieldId?: string | null;
            /**
             * Period
             * @description Overrides the request's period.
             */
            period?: ("today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days") | null;
            /** Target */
            target?: number | null;
            /**
             * Targetdays
             * @description Makes the target of a count or sum a rate, which is scaled to the period.
             */
            targetDays?: number | null;
            /**
             * Targetdirection
             * @default atLeast
             * @enum {string}
             */
            targetDirection: "atLeast" | "atMost";
            /** Title */
            title: string;
        };
        /** WriteAcknowledgement */
        WriteAcknowledgement: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Revisionid
             * Format: uuid
             */
            revisionId: string;
            /**
             * Status
             * @default synced
             * @constant
             */
            status: "synced";
            /**
             * Currentrevisionid
             * Format: uuid
             * @description Differs from revisionId after a conflict.
             */
            currentRevisionId: string;
        };
        /** WriteRejection */
        WriteRejection: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Revisionid
             * Format: uuid
             */
            revisionId: string;
            /**
             * Status
             * @default failed
             * @constant
             */
            status: "failed";
            /** Statuscode */
            statusCode: number;
            error: components["schemas"]["ErrorBody"];
        };
        /** YesNoField */
        YesNoField: {
            /** Id */
            id: string;
            /**
             * Label
             * @default
             */
            label: string;
            /**
             * Hint
             * @default
             */
            hint: string;
            /**
             * Required
             * @default false
             */
            required: boolean;
            /**
             * Ispersonal
             * @default false
             */
            isPersonal: boolean;
            /**
             * Order
             * @default 0
             */
            order: number;
            visibilityCondition?: components["schemas"]["VisibilityCondition"] | null;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "yesNo";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    declare_media: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MediaDeclarationBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadProgressBatch"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_media_content: {
        parameters: {
            query?: never;
            header?: {
                Range?: string;
            };
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested byte range */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_media_part: {
        parameters: {
            query: {
                offset: number;
            };
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadProgress"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_media_thumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_video_poster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                media_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_submissions: {
        parameters: {
            query?: {
                templateId?: string | null;
                authorId?: string | null;
                from?: string | null;
                to?: string | null;
                status?: ("synced" | "deleted") | null;
                isDescending?: boolean;
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SubmissionRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_submission: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmissionWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteAcknowledgement"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    save_submission_batch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmissionBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionBatchResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubmissionWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteAcknowledgement"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_submission: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionAcknowledgement"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_revisions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_RevisionRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    start_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInStart"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInStarted"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInVerify"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionCreated"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_session: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_organisation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_organisation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganisationUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganisationRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_branding_options: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BrandingOptions"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_logo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Logo"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_logo_content: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/png": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_logo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Logo"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_api_keys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ApiKeyRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_api_key: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApiKeyCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiKeyCreated"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    revoke_api_key: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                api_key_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_widgets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_WidgetRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_widget: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WidgetWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WidgetRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_widget_values: {
        parameters: {
            query?: {
                period?: "today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_WidgetWithValues_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_widget: {
        parameters: {
            query?: {
                period?: "today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WidgetDefinition"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WidgetValues"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    reorder_widgets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WidgetOrder"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_widget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                widget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WidgetRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_widget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                widget_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WidgetWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WidgetRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_widget: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                widget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_widget_values: {
        parameters: {
            query?: {
                period?: "today" | "last7Days" | "last30Days" | "thisMonth" | "thisYear" | "last365Days";
            };
            header?: never;
            path: {
                widget_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WidgetValues"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_view_rows: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RowQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SubmissionRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    count_view_rows: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ViewFilters"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubmissionCount"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_day_counts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DayCountQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_DayCount_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_map_clusters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClusterQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Cluster_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_view_versions: {
        parameters: {
            query: {
                templateId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TemplateVersionRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_submission_changes: {
        parameters: {
            query?: {
                cursor?: string | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChangePage"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_notifications: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    mark_notifications_read: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadReceipt"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    stream_events: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_passkeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PasskeyRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_passkey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    start_passkey_registration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyOptions"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_passkey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                passkey_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    start_passkey_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyOptions"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_passkey_sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeySignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionCreated"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_apple_app_site_association: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppleAppSiteAssociation"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_android_asset_links: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AndroidAssetLink"][];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_places: {
        parameters: {
            query?: {
                lat?: number | null;
                lng?: number | null;
                includeArchived?: boolean;
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PlaceRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_place: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_place_list_revision: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceListRevision"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_place_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    import_places: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_place: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                place_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlaceWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    archive_place: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                place_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    restore_place: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                place_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlaceRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    find_person_submissions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PersonMatchRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    erase_person: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrivacyLogEntryRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_person_export: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PersonQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrivacyLogEntryRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_person_export_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                export_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_privacy_log: {
        parameters: {
            query?: {
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PrivacyLogEntryRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    upload_profile_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_profile_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_user_photo: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
                photo_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_report_columns: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportColumnRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_report_layouts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportLayoutRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_report_layout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportLayoutCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportLayoutRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_report_layout: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                layout_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportLayoutUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportLayoutRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_report_layout: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                layout_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_report_schedules: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportScheduleRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_report_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportScheduleWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportScheduleRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_report_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                schedule_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportScheduleWrite"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportScheduleRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_report_schedule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                schedule_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_reports: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ReportRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    retry_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                report_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": string;
                    "application/pdf": string;
                    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    export_submissions: {
        parameters: {
            query?: {
                from?: string | null;
                to?: string | null;
                authorId?: string | null;
                layoutId?: string | null;
                /** @description Export the rows of this repeating section. */
                sectionId?: string | null;
            };
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    download_submission_pdf: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                submission_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    search_submissions: {
        parameters: {
            query: {
                templateId?: string | null;
                authorId?: string | null;
                from?: string | null;
                to?: string | null;
                status?: ("synced" | "deleted") | null;
                /** @description Terms separated by whitespace. Each must match, and none is an operator. */
                q: string;
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_SearchHit_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_tasks: {
        parameters: {
            query?: {
                endsAfter?: string | null;
                startsBefore?: string | null;
                /** @description Exempts open tasks from endsAfter. */
                includeOverdue?: boolean;
                assigneeId?: string[];
                status?: components["schemas"]["TaskStatus"][];
                /** @description By start. */
                order?: "asc" | "desc";
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_task: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_overlapping_tasks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OverlapQuery"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TaskRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_task: {
        parameters: {
            query?: {
                scope?: "single" | "following";
            };
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    cancel_task: {
        parameters: {
            query?: {
                scope?: "single" | "following";
            };
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    start_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    complete_task: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                task_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_templates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_TemplateSummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_template: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TemplateCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TemplateUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    publish_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TemplatePrecondition"] | null;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    archive_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    restore_template: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_template_version: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                template_id: string;
                version: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateVersionRead"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_groups: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_GroupRead_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_group: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_group: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                group_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_group: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                group_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_group: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                group_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GroupDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_user_summaries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UserSummary_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_users: {
        parameters: {
            query?: {
                q?: string;
                status?: ("active" | "invited" | "deactivated") | null;
                limit?: number;
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UserListItem_"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    invite_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    preview_user_import: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    import_users: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_user: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserDetail"];
                };
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    resend_invitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_user_sessions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                user_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was refused */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
