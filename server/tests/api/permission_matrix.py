"""The expected outcome of each example in `dev/operations` for each role.

The examples concern the owner's dog, booking, post or voucher. OK is any 2xx status.
"""

ROLES = ("anonymous", "stranger", "family", "owner", "staff", "admin")
OK = "ok"

EXAMPLE_NAMES_BY_OUTCOMES = {
    # Public.
    (OK, OK, OK, OK, OK, OK): """
        getHealth listSignInMethods requestCode verifyCode listBreeds
    """,
    # Any signed-in user, on public data or on their own.
    (401, OK, OK, OK, OK, OK): """
        refreshSession signOut getHome getProfile updateProfile recordConsents
        withdrawCrashReportConsent listNotifications markNotificationsRead getUnreadCounts
        markRouteNotificationsRead
        listNotificationSettings updateNotificationSetting registerPushToken listBookingSlots
        getBookingAvailability listBookings listDogs createDog listReminders uploadImage
        createStamp getBoneSummary listBoneTransactions listVouchers getMeadow createVirtualDog
        listPosts listPosts:friends listPosts:search listPosts:rareSearch
        createPost getPost likePost unlikePost
        listComments createComment listBlockedUsers unblockUser sendChatMessage getVenue
        listAnnouncements getPriceList listShopItems
    """,
    # Staff.
    (401, 403, 403, 403, OK, OK): """
        listCustomers:phone listCustomers:all
        listCustomers createCustomer getCustomer updateCustomer deleteCustomer listCustomerBookings
        createCustomerNote deleteCustomerNote createOwnerInvite confirmBooking rejectBooking
        checkInBooking checkOutBooking undoBookingCheckIn undoBookingCheckOut estimateReschedule
        rescheduleBooking confirmBookingGroup rejectBookingGroup estimateCustomerBooking
        bookForCustomer listUploadTargets uploadMedia listStaffMedia getMediaTags setMediaTags
        deleteMedia getCareLogRoster createCareLogs updateCareLog deleteCareLog lookUpVoucher
        redeemVoucher listReportedContent restorePost restoreComment listSuspendedUsers suspendUser
        liftSuspension listVisitorDogs listChatThreads updateVenue getCapacity updateCapacity
        saveSpecialDate deleteSpecialDate createAnnouncement updateAnnouncement deleteAnnouncement
        pushAnnouncement updatePriceList createBreedGroup updateBreedGroup deleteBreedGroup
        getStaffBoard getStaffBoard:today getStaffBoard:tomorrow
        listStaffShopItems createShopItem updateShopItem deleteShopItem
        reorderShopItems listPendingRequests listVenueDoses recordVenueDose openCustomerChatThread
    """,
    # Admins.
    (401, 403, 403, 403, 403, OK): """
        listStaffMembers addStaffMember setUserRole
    """,
    # The dog's members, and staff.
    (401, 404, OK, OK, OK, OK): """
        getDog getBooking listDogMedia listDogCareLogs getCareSheet getBookingCare
    """,
    # The dog's members.
    (401, 404, OK, OK, 403, 403): """
        listDiaryEntries performCareAction removeDogMember listDoseRecords recordHomeDose
    """,
    # Only the dog's members can list its members.
    (401, 404, OK, OK, 404, 404): """
        getDogFamily
    """,
    # The dog's owner.
    (401, 404, 403, OK, 403, 403): """
        updateDog deleteDog createInvite estimateBooking requestBooking requestBooking:group
        createDiaryEntry updateDiaryEntry deleteDiaryEntry createReminder updateReminder
        deleteReminder updateMeadowDog saveCareSheet replaceStayMedicines deleteDoseRecord
        replaceStayMedicines:checkedIn
    """,
    # The dog's owner, and staff.
    (401, 404, 403, OK, OK, OK): """
        cancelBooking cancelBookingGroup
    """,
    # The user to whom it belongs.
    (401, 404, 404, OK, 404, 404): """
        revokeInvite selectVoucherService placeDecoration
    """,
    # The author.
    (401, 403, 403, OK, 403, 403): """
        updatePost updateComment
    """,
    # The author, and staff.
    (401, 403, 403, OK, OK, OK): """
        deletePost deleteComment
    """,
    # The thread's customer, and staff.
    (401, 404, 404, OK, OK, OK): """
        sendChatMessage:reply getChatThread listChatMessages markChatThreadRead
    """,
    # Anyone but the author.
    (401, OK, OK, 409, OK, OK): """
        reportPost reportComment
    """,
    # Anyone but the blocked user.
    (401, 409, OK, OK, OK, OK): """
        blockUser
    """,
    # Anyone who is not yet a member.
    (401, OK, 409, 409, OK, OK): """
        acceptInvite
    """,
    # Only the owner has bones.
    (401, 409, 409, OK, 409, 409): """
        purchaseDecoration
    """,
    # Anyone but the last admin.
    (401, OK, OK, OK, OK, 409): """
        deleteAccount
    """,
}

EXPECTED_OUTCOMES = {
    example_name: dict(zip(ROLES, outcomes, strict=True))
    for outcomes, example_names in EXAMPLE_NAMES_BY_OUTCOMES.items()
    for example_name in example_names.split()
}

# For an event about the owner's thread. A socket without a session cannot connect.
EXPECTED_SOCKET_OUTCOMES = {
    "message:send": dict(zip(ROLES, (401, 404, 404, OK, OK, OK), strict=True)),
    "thread:read": dict(zip(ROLES, (401, 404, 404, OK, OK, OK), strict=True)),
}
