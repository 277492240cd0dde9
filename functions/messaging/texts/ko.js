export default {
	locale: "ko-KR",
	table: (size) => `${size}명`,
	note: (text) => `레스토랑 메시지: “${text}”`,
	push: {
		requested: { title: "새 예약 요청", hint: "확정하거나 거절해 주세요." },
		changed: {
			title: "손님이 예약을 변경했어요",
			hint: "변경된 내용을 확정하거나 거절해 주세요.",
		},
		cancelled_by_guest: {
			title: "손님이 예약을 취소했어요",
			hint: "이 자리는 다시 예약할 수 있어요.",
		},
		cancelled_by_deletion: {
			title: "예약이 취소됐어요",
			hint: "손님이 계정을 삭제했어요. 이 자리는 다시 예약할 수 있어요.",
		},
		confirmed: { title: "예약이 확정됐어요", hint: "레스토랑에서 기다리고 있어요." },
		declined: {
			title: "예약 요청이 거절됐어요",
			hint: "다른 시간이나 다른 레스토랑을 선택해 보세요.",
		},
		unanswered: {
			title: "예약 요청에 응답이 없었어요",
			hint: "레스토랑이 제시간에 응답하지 않아 예약되지 않았어요.",
		},
		cancelled_by_manager: {
			title: "레스토랑이 예약을 취소했어요",
			hint: "다른 시간이나 다른 레스토랑을 선택해 보세요.",
		},
		no_show: {
			title: "노쇼로 처리됐어요",
			hint: "레스토랑에서 방문하지 않은 것으로 표시했어요. 잘못된 경우 레스토랑에 전화해 주세요.",
		},
		completed: { title: "이용이 완료됐어요", hint: "즐거운 식사가 되셨기를 바라요." },
		reminder: { title: "예약 시간이 다가와요", hint: "일정이 바뀌었다면 지금 취소해 주세요." },
	},
	mail: {
		verify: {
			subject: "이메일 주소를 인증해 주세요",
			text: "Taula에 이 코드를 입력해 이메일 주소를 인증하세요.",
		},
		recover: {
			subject: "Taula 계정 복구",
			text: "Taula에 이 코드를 입력하고 새 비밀번호를 설정하세요. 다른 기기에서는 로그아웃돼요.",
		},
		delete: {
			subject: "Taula 계정 삭제",
			text: "Taula 계정 삭제 페이지에 이 코드를 입력하면 계정이 영구 삭제되고 예정된 예약이 취소돼요. 이 코드는 다른 용도로 쓸 수 없어요.",
		},
		noAccount: {
			subject: "이 주소로 가입된 Taula 계정이 없어요",
			text: "이 주소로 Taula 계정 복구 또는 삭제 요청이 있었지만 가입된 계정이 없어요. 다른 주소를 입력하거나 앱에서 계정을 만들어 주세요.",
		},
		expiry: (minutes) =>
			`코드는 ${minutes}분 안에 한 번만 사용할 수 있어요. 다른 사람에게 알려 주지 마세요.`,
		notYou: "직접 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.",
	},
};
